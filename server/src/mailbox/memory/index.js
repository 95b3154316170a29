import { setTimeout as sleep } from "node:timers/promises";
import { ApiError } from "../../core/ApiError.js";
import { MailStore } from "./MailStore.js";
import { memoryMailbox } from "./memoryMailbox.js";
import { SAMPLE_LOGIN, fillSample } from "./sampleMailbox.js";

const SERVERS = {
  imapHost: "imap.sample.test",
  imapPort: 993,
  imapSecurity: "ssl",
  smtpHost: "smtp.sample.test",
  smtpPort: 465,
  smtpSecurity: "ssl",
};

/**
 * A mail server in memory. It holds the sample mailbox, or an empty one for each `{ email, password }` of
 * `accounts`. `await store(email?)` gives a mailbox's MailStore, with which a test plays another client.
 */
export const createStandIn = ({ accounts } = {}) => {
  const logins = accounts ?? [SAMPLE_LOGIN];
  const switches = { delayMs: 0, fail: false, refuseAuth: false };

  const stores = new Map();
  const store = async (email = logins[0].email) => {
    if (!stores.has(email)) stores.set(email, accounts ? new MailStore() : fillSample(new MailStore()));
    return stores.get(email);
  };

  const logIn = async ({ username, password }, signal) => {
    // An abort ends the wait early, and its own reason is thrown below.
    if (switches.delayMs > 0) await sleep(switches.delayMs, undefined, { signal }).catch(() => undefined);
    signal?.throwIfAborted();
    if (switches.fail) throw new ApiError("host_unreachable", { detail: "The stand-in is switched to fail" });
    const login = logins.find(({ email }) => email === username.toLowerCase());
    if (switches.refuseAuth || login?.password !== password) {
      throw new ApiError("auth_failed", { detail: "Invalid credentials" });
    }
    return store(login.email);
  };

  return {
    login: logins[0],
    settings: { username: logins[0].email, ...SERVERS },
    switches,
    relayed: [],
    store,
    handles: (account) => account.imapHost === SERVERS.imapHost,
    open: (account) => memoryMailbox((signal) => logIn(account, signal)),
  };
};
