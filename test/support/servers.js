import { after, before } from "node:test";
import { startTestBackend } from "../../testkit/backend.js";
import { onServer } from "../../testkit/elsewhere.js";
import { makeMail } from "../../testkit/mail.js";
import { startSimulator } from "../../testkit/simulators/index.js";

/** A mail server and a backend for the enclosing suite. */
export const useServers = (name = "dovecot", { env, ...options } = {}) => {
  const servers = {};
  before(async () => {
    [servers.mail, servers.backend] = await Promise.all([
      startSimulator(name, options),
      startTestBackend({ env }),
    ]);
  });
  after(async () => {
    await servers.backend.stop();
    await servers.mail.stop();
  });
  return servers;
};

let minute = 0;

/** Puts a message on the server, later than any before it. `folder` is a role or a path. */
export const receive = async (user, from, subject, { folder = "inbox", flags, ...fields } = {}) => {
  const date = new Date(Date.UTC(2026, 0, 1, 0, ++minute));
  const raw = await makeMail({ from, to: user.email, subject, date, ...fields });
  return { raw, uid: await user.append(user.folders[folder] ?? folder, raw, { flags, date }) };
};

export const subjectsOnServer = async (user, folder) =>
  (await onServer(user, folder))
    .filter(({ flags }) => !flags.has("\\Deleted"))
    .map(({ subject }) => subject)
    .sort();
