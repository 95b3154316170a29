import { getAccount } from "../db/accounts.js";
import { errorFromAnswer } from "./backend.js";
import { MailError } from "./errors.js";

export const secretKeys = {
  password: (accountId) => `password.${accountId}`,
  token: (accountId) => `token.${accountId}`,
  smtpPassword: (identityId) => `smtp.${identityId}`,
};

/** An account as the backend takes it. A read-only one has no SMTP server. */
export const connectionOf = (account, password) => {
  const { email, username, imapHost, imapPort, imapSecurity, trustedCertificates } = account;
  const { smtpHost, smtpPort, smtpSecurity } = account;
  const smtp = account.canSend && { smtpHost, smtpPort, smtpSecurity };
  return { email, username, password, imapHost, imapPort, imapSecurity, ...smtp, trustedCertificates };
};

/** Calls the backend as an account. If the backend has lost the session, a new one is made from the stored password. */
export const createSessions = ({ backend, store, secrets, files, inBackground }) => {
  const tokens = new Map();

  const tokenOf = (accountId) => {
    if (!tokens.has(accountId)) keep(accountId, secrets.get(secretKeys.token(accountId)));
    return tokens.get(accountId);
  };

  const keep = (accountId, pending) => {
    tokens.set(accountId, pending);
    pending.catch(() => tokens.get(accountId) === pending && tokens.delete(accountId));
  };

  const endOnBackend = (accountId, token) =>
    // A session that outlives this holds only a password that nobody has the key to.
    token && inBackground(backend.call("/sessions", { method: "DELETE", accountId, token }));

  const create = async (account, password) => {
    const accountId = account.id;
    const { token } = await backend.call("/sessions", { accountId, body: connectionOf(account, password) });
    const earlier = await secrets.get(secretKeys.token(accountId));
    await secrets.set(secretKeys.password(accountId), password);
    await secrets.set(secretKeys.token(accountId), token);
    endOnBackend(accountId, earlier);
    return token;
  };

  const passwordOf = async (accountId) => {
    const password = await secrets.get(secretKeys.password(accountId));
    // Secure storage stays behind when a backup is restored to another device.
    if (!password) throw new MailError("auth_failed", { detail: "This device does not have the password." });
    return password;
  };

  const renew = async (accountId) => {
    const account = await store.read((db) => getAccount(db, accountId));
    if (!account) throw new MailError("account_missing");
    return create(account, await passwordOf(accountId));
  };

  const withToken = async (accountId, request) => {
    const used = tokenOf(accountId);
    try {
      const token = await used;
      if (token) return await request({ accountId, token });
    } catch (error) {
      if (error.code !== "session_invalid") throw error;
    }
    if (tokens.get(accountId) === used) keep(accountId, renew(accountId));
    return request({ accountId, token: await tokenOf(accountId) });
  };

  /** Ends the session. The next call starts one with the account's current settings. */
  const expire = async (accountId) => {
    const token = await secrets.get(secretKeys.token(accountId));
    await secrets.remove(secretKeys.token(accountId));
    tokens.delete(accountId);
    endOnBackend(accountId, token);
  };

  return {
    passwordOf,

    start: async (account, password) => keep(account.id, Promise.resolve(await create(account, password))),

    expire,

    end: async (accountId) => {
      await secrets.remove(secretKeys.password(accountId));
      await expire(accountId);
    },

    call: (accountId, path, options) =>
      withToken(accountId, (caller) => backend.call(path, { ...options, ...caller })),

    download: (accountId, path, { query, ...options }) =>
      withToken(accountId, async (caller) => {
        const request = { ...options, url: backend.urlOf(path, query), headers: backend.headersOf(caller) };
        const { status, body } = await files.download(request).catch((error) => {
          throw new MailError("backend_unreachable", {
            message: "The download broke off",
            detail: error?.message,
          });
        });
        if (status !== 200) throw errorFromAnswer(status, body);
      }),
  };
};
