import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openDevice, readAllPages } from "../../tools/node/device.js";

/** A clock that moves only when told to. */
const createClock = () => {
  const timers = new Set();
  let now = Date.UTC(2026, 5, 1);
  return {
    now: () => now,
    setTimeout: (callback, ms) => {
      const timer = { callback, at: now + ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    advance: (ms) => {
      now += ms;
      for (const timer of [...timers]) if (timer.at <= now && timers.delete(timer)) timer.callback();
    },
  };
};

/**
 * The app on a phone of its own, whose storage lasts across `restart`. `network.intercept(url, send)` sees each request.
 * `wrap` can put something around the database.
 */
export const startPhone = async (t, backend, { pageSizes, wrap } = {}) => {
  const dir = mkdtempSync(join(tmpdir(), "phone-"));
  const phone = { dir, file: join(dir, "mail.db"), secrets: new Map(), clock: createClock(), network: {} };
  const request = (url, options) => {
    const send = () => fetch(url, options);
    return phone.network.intercept ? phone.network.intercept(new URL(url), send, options) : send();
  };
  const open = async () => {
    const { file, secrets, clock } = phone;
    const options = { file, secrets, clock, pageSizes, wrap, filesDir: join(dir, "files") };
    Object.assign(phone, await openDevice({ ...options, apiUrl: backend.url, fetch: request }));
  };
  await open();
  phone.remove = async () => {
    await phone.close();
    rmSync(dir, { recursive: true, force: true });
  };
  t?.after(phone.remove);

  return Object.assign(phone, {
    restart: async () => {
      await phone.close();
      await open();
    },
    idle: () => phone.client.sync.idle(),
    sync: () => phone.client.sync.now().then(phone.idle),
    pass: (ms) => phone.clock.advance(ms) ?? phone.idle(),
    add: async (account) => {
      const id = await phone.client.accounts.add(
        { displayName: "Me", ...account },
        { readOnly: !account.smtpHost },
      );
      await phone.idle();
      return id;
    },
    account: async (index = 0) => (await phone.client.accounts.list())[index],
    folderScope: async (role, index = 0) => {
      const { id, folders } = await phone.account(index);
      return {
        accountId: id,
        folderId: folders.find((folder) => folder.role === role || folder.name === role).id,
      };
    },
    people: (input) => readAllPages(phone.client.people.list, input),
    person: async (email, input) => (await phone.people(input)).find((row) => row.email === email),
    /** The person's newest conversation. */
    thread: async (email, scope = {}) => {
      const { personId } = await phone.person(email, { scope });
      const [row] = (await phone.client.people.conversations({ personId, scope })).rows;
      return phone.client.conversations.get({ ...row, scope });
    },
    triage: async (email, action, { folderId, ...view } = {}) => {
      const { personId } = await phone.person(email, view);
      return phone.client.triage.apply({ personId, ...view }, action, { folderId });
    },
  });
};

export const noNetwork = () => Promise.reject(new TypeError("Network request failed"));
