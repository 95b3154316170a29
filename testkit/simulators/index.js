/** Simulations of other mail servers: a rewriting proxy before Dovecot, which refuses what that server lacks. */
import { encodePath } from "imapflow/lib/tools.js";
import { makeCertificate } from "../certificates.js";
import { startDovecot } from "../dovecot.js";
import { otherClient } from "../dovecot/user.js";
import { failsOnSwitches, logsIn, offers, tracksFolder } from "./basics.js";
import { courier } from "./courier.js";
import { exchange } from "./exchange.js";
import { gmail } from "./gmail.js";
import { icloud } from "./icloud.js";
import { netease } from "./netease.js";
import { startProxy } from "./proxy.js";
import { yahoo } from "./yahoo.js";

const PROFILES = { exchange, gmail, yahoo, icloud, courier, netease };

export const SIMULATORS = Object.keys(PROFILES);

const DOVECOT_FOLDERS = { sent: "Sent", drafts: "Drafts", trash: "Trash", spam: "Junk", archive: "Archive" };

const startPlainDovecot = async (options) => {
  const dovecot = await startDovecot(options);
  const addUser = async (...args) =>
    Object.assign(await dovecot.addUser(...args), { folders: { inbox: "INBOX", ...DOVECOT_FOLDERS } });
  return { addUser, switches: {}, stop: dovecot.stop };
};

const maildirName = (path) =>
  encodePath({ enabled: new Set(), capabilities: new Map() }, path.replace(/^INBOX\./, "")).replace("/", ".");

/**
 * `options` are `uidplus` (courier), `messageLimit` (yahoo) and `roleFlags` (exchange). `logins` and `commands`
 * record what the server was sent, and `sessions` are its open connections. The `switches`:
 *
 * - `loginReply`: the answer to every login, such as "NO [UNAVAILABLE] Try later"
 * - `maxConnections`: for each user
 * - `unfetchableUid`: every FETCH of content that includes this INBOX message fails
 * - `throttleMs`, `notConnected`: Exchange's two refusals
 * - `intercept`: a quirk of the test's own (see proxy.js), which sees each command first
 */
export const startSimulator = async (name, options = {}) => {
  if (name === "dovecot") return startPlainDovecot(options);

  const switches = { maxConnections: Infinity };
  const profile = PROFILES[name](options, switches);
  const { usernameOf = (email) => email, otherNames = () => [], security = "none" } = profile;
  const [logins, commands, emails, opened] = [[], [], new Map(), new Set()];
  const emailOf = (username) =>
    [username, ...otherNames(username)].map((form) => emails.get(form)).find(Boolean);
  const record = (command, session, next) => {
    commands.push(command.name);
    return switches.intercept ? switches.intercept(command, session, next) : next();
  };

  const certificate = makeCertificate({ name: "mail.corp.test" });
  const dovecot = await startDovecot({ certificate, ...profile.dovecot });
  const { port, sessions, stop } = await startProxy({
    upstreamPort: dovecot.port,
    certificate,
    greeting: `* OK ${profile.greeting}`,
    quirks: [
      record,
      // A profile's gates see commands that the next two would answer.
      ...(profile.gates ?? []),
      offers((session) => profile.capabilities(session).split(" ")),
      logsIn({ ...profile, emailOf, switches, logins }),
      ...profile.quirks,
      failsOnSwitches(switches),
      tracksFolder,
    ],
  });

  const addUser = async (email, password, extra) => {
    const folders = [...Object.values(profile.folders).map(maildirName), ...(profile.moreFolders ?? [])];
    const user = await dovecot.addUser(email, password, { folders, ...extra });
    const username = usernameOf(user.email);
    emails.set(username, user.email).set(user.email, user.email);
    user.folders = { inbox: "INBOX", ...profile.folders };
    Object.assign(user.account, { username, imapPort: port, imapSecurity: security });
    if (security !== "none") {
      user.account.trustedCertificates = [{ host: "127.0.0.1", port, fingerprint: certificate.fingerprint }];
    }
    // Other clients go straight to Dovecot, past the switches, except where the proxy has labels to keep.
    const viaProxy = () => ({ host: "127.0.0.1", port, auth: { user: username, pass: user.password } });
    return Object.assign(user, profile.hasLabels && otherClient(viaProxy, opened));
  };

  return {
    ...{ addUser, switches, logins, commands, sessions },
    stop: async () => {
      opened.forEach((client) => client.close());
      await stop();
      await dovecot.stop();
    },
  };
};
