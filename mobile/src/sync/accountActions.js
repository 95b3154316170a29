import { cleanAddress } from "../../../common/inputRules.js";
import {
  deleteAccount,
  forgetMail,
  getAccount,
  insertAccount,
  listAccounts,
  markMailFromStale,
  updateAccount,
} from "../db/accounts.js";
import { listFolders } from "../db/folders.js";
import { listIdentities, saveIdentity } from "../db/identities.js";
import { listEntries } from "../db/outbox.js";
import { MailError } from "./errors.js";
import { fileKeys } from "./fileKeys.js";
import { connectionOf, secretKeys } from "./sessions.js";
import { accountSettingsOf, isSameMailbox, latestPins } from "./settings.js";
import { regroupAllStale } from "./syncRound.js";

export const createAccountActions = (services, engine) => {
  const { store, backend, sessions, secrets, files, notifier, clock, newId, inBackground } = services;

  const identitiesOf = async (db, id) =>
    (await listIdentities(db)).filter(({ accountId }) => accountId === id);

  const existing = async (id) => {
    const account = await store.read((db) => getAccount(db, id));
    if (!account) throw new MailError("account_missing");
    return account;
  };

  const refuseTwin = async (db, account) => {
    const isTwin = (other) => other.id !== account.id && isSameMailbox(other, account);
    if ((await listAccounts(db)).some(isTwin)) throw new MailError("account_exists");
  };

  /** Starting a session logs in to IMAP, which is all the test that a read-only account needs. */
  const connect = async (account, password, testSmtp = account.canSend) => {
    await store.read((db) => refuseTwin(db, account));
    if (testSmtp)
      await backend.call("/connect/test", { accountId: account.id, body: connectionOf(account, password) });
    await sessions.start(account, password);
  };

  const resync = (id) => {
    notifier.now("Accounts", "Mail", "Outbox");
    engine.forAccount(id).sync();
  };

  const saveChanges = async (db, before, changes) => {
    const { id } = before;
    const after = { ...before, ...changes };
    await updateAccount(db, id, { ...changes, status: "ok", error: null });
    // Another mailbox's UIDs mean other mail.
    if (!isSameMailbox(before, after)) await forgetMail(db, id);
    if (before.email !== after.email)
      for (const { email } of [before, after]) await markMailFromStale(db, id, email);
    const own = (await identitiesOf(db, id)).find(({ email }) => email === before.email);
    if (!own) return;
    await saveIdentity(db, {
      ...own,
      email: after.email,
      name: own.name === before.displayName ? after.displayName : own.name,
    });
  };

  return {
    list: () =>
      store.read(async (db) => {
        const accounts = [];
        for (const account of await listAccounts(db)) {
          const { syncing, progress } = engine.forAccount(account.id).live;
          accounts.push({
            ...account,
            // A failure stays on show while it is retried, so that its banner does not blink.
            status: syncing && (account.status === "ok" || progress) ? "syncing" : account.status,
            progress,
            folders: (await listFolders(db, account.id)).map(({ id, name, role }) => ({ id, name, role })),
            identities: await identitiesOf(db, account.id),
          });
        }
        return accounts;
      }),

    discover: (email) => backend.call("/connect/discover", { body: { email: cleanAddress(email) } }),

    add: async (form, { readOnly = false } = {}) => {
      const account = { id: newId(), ...accountSettingsOf(form), canSend: !readOnly, createdAt: clock.now() };
      const { id, email, displayName } = account;
      await connect(account, form.password);
      try {
        await store.write(async (db) => {
          await refuseTwin(db, account);
          await insertAccount(db, account);
          await saveIdentity(db, { id: newId(), accountId: id, name: displayName, email, isDefault: true });
        });
      } catch (error) {
        await sessions.end(id);
        throw error;
      }
      resync(id);
      return id;
    },

    update: async (id, { password: typed, ...form }, { readOnly } = {}) => {
      const before = await existing(id);
      const settings = accountSettingsOf({ ...before, ...form });
      const touchesSmtp = "smtpHost" in form;
      const changes = {
        ...settings,
        canSend: touchesSmtp ? !readOnly && Boolean(settings.smtpHost) : before.canSend && !readOnly,
      };
      const password = typed || (await sessions.passwordOf(id));
      await connect({ id, ...changes }, password, changes.canSend && touchesSmtp);
      await engine.paused(id, () => store.write((db) => saveChanges(db, before, changes)));
      resync(id);
    },

    trustCertificate: async (id, certificate) => {
      const withPin = ({ trustedCertificates }) => latestPins([...trustedCertificates, certificate]);
      await engine.paused(id, async () => {
        await store.write(async (db) => {
          await updateAccount(db, id, {
            trustedCertificates: withPin(await getAccount(db, id)),
            status: "ok",
            error: null,
          });
          for (const identity of await identitiesOf(db, id)) {
            await saveIdentity(db, { ...identity, trustedCertificates: withPin(identity) });
          }
        });
        await sessions.expire(id);
      });
      resync(id);
    },

    remove: (id) =>
      engine.paused(id, async () => {
        const [identities, entries] = await store.read(async (db) => [
          await identitiesOf(db, id),
          await listEntries(db),
        ]);
        for (const identity of identities) await secrets.remove(secretKeys.smtpPassword(identity.id));
        await sessions.end(id);
        await files.remove(fileKeys.account(id));
        for (const entry of entries) if (entry.accountId === id) await files.remove(fileKeys.draft(entry.id));
        await store.write((db) => deleteAccount(db, id));
        notifier.now("Accounts", "Mail", "Outbox");
        inBackground(regroupAllStale(services, id).then(store.flush));
      }),
  };
};
