import assert from "node:assert/strict";
import { after, before, beforeEach, it } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { startSimulator } from "../../../testkit/simulators/index.js";
import { fill, reader, startMailboxes } from "./support.js";

let server, imap, user, box;
before(async () => (server = await startSimulator("icloud")));
after(async () => {
  imap.close();
  await server.stop();
});

const until = async (isTrue) => {
  while (!isTrue()) await nextTurn();
};
const loggedIn = () => [...server.sessions].filter(({ email }) => email === user.email);
const several = (call) => Promise.allSettled(Array.from({ length: 12 }, () => call()));
const outcomes = (results) => [...new Set(results.map(({ reason }) => reason?.code ?? "ok"))];

beforeEach(async () => {
  imap?.close();
  await until(() => server.sessions.size === 0);
  Object.assign(server.switches, { loginReply: undefined, maxConnections: Infinity, intercept: undefined });
  server.logins.length = 0;
  imap = startMailboxes();
  user = await server.addUser();
  await fill(user, 2);
  box = reader(imap.open(user.account));
});

it("keeps at most three connections, shared by everything that opens the account", async () => {
  await box.mailbox.verify();
  await until(() => loggedIn().length === 3);
  assert.deepEqual(outcomes(await several(reader(imap.open({ ...user.account })).sync)), ["ok"]);
  assert.equal(server.logins.length, 3);
  box.mailbox.close();
  await until(() => server.sessions.size === 0);
});

it("closes connections that stay idle", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  await box.sync();
  t.mock.timers.tick(5 * 60_000);
  t.mock.timers.reset();
  await until(() => server.sessions.size === 0);
  assert.equal(server.commands.at(-1), "LOGOUT");
});

it("tries a wrong password once, until it is verified again", async () => {
  const wrong = reader(imap.open({ ...user.account, password: "new" }));
  assert.deepEqual(outcomes(await several(wrong.sync)), ["auth_failed"]);
  await assert.rejects(wrong.mailbox.listFolders(), { code: "auth_failed" });
  assert.equal(server.logins.length, 1);
  await user.setPassword("new");
  await wrong.mailbox.verify();
  assert.deepEqual(await wrong.subjects(), ["1", "2"]);
});

it("goes on with fewer connections when the server allows only one", async () => {
  server.switches.maxConnections = 1;
  assert.deepEqual(outcomes(await several(box.sync)), ["ok"]);
  assert.deepEqual(outcomes(await several(box.sync)), ["ok"]);
  assert.ok(server.logins.length <= 3);
});

const LOGIN_REPLIES = [
  ["NO [UNAVAILABLE] Maximum number of connections from user+IP exceeded", "temporarily_refused"],
  ["NO [ALERT] Too many simultaneous connections. (Failure)", "temporarily_refused"],
  [
    "NO [PRIVACYREQUIRED] Plaintext authentication disallowed on non-secure connections.",
    "login_unsupported",
  ],
  ["NO Basic authentication is disabled.", "microsoft_no_passwords"],
  ["NO [ALERT] Application-specific password required", "auth_failed"],
  ["NO Login fail. Service is not open, password is incorrect, or system is busy", "auth_failed"],
];
for (const [reply, code] of LOGIN_REPLIES) {
  it(`takes "${reply}" as ${code}`, async () => {
    server.switches.loginReply = reply;
    await assert.rejects(box.sync(), { code, extra: { detail: reply.replace(/^NO (\[.*\] )?/, "") } });
    server.switches.loginReply = undefined;
    const isFinal = code === "auth_failed" || code === "microsoft_no_passwords";
    assert.deepEqual(outcomes(await several(box.sync)), [isFinal ? code : "ok"]);
  });
}

it("replaces kept connections that died unseen", async () => {
  await box.mailbox.verify();
  await until(() => loggedIn().length === 3);
  await several(box.sync);
  const dead = new Set(loggedIn());
  server.switches.intercept = (_command, session, next) =>
    dead.has(session) ? session.socket.resetAndDestroy() : next();
  assert.deepEqual(await box.subjects(), ["1", "2"]);
});

it("does not repeat an append whose answer was lost", async () => {
  await box.sync();
  server.switches.intercept = async (command, session, next) => {
    const answer = await next();
    if (command.name === "APPEND") session.socket.destroy();
    return answer;
  };
  await assert.rejects(box.mailbox.appendSent({ raw: "Subject: once\r\n\r\n" }), {
    code: "host_unreachable",
  });
  assert.deepEqual(await box.subjects(user.folders.sent), ["once"]);
});

for (const stalled of ["AUTHENTICATE", "EXAMINE", "FETCH"]) {
  it(`gives up a connection that stalls at ${stalled} when the call is aborted`, async () => {
    const deadline = new AbortController();
    server.switches.intercept = (command, _session, next) =>
      command.name === stalled ? new Promise(() => deadline.abort(new Error("Too slow"))) : next();
    await assert.rejects(box.sync({ signal: deadline.signal }), { message: "Too slow" });
    await until(() => server.sessions.size === 0);
    server.switches.intercept = undefined;
    assert.deepEqual(await box.subjects(), ["1", "2"]);
  });
}

it("sends no password when STARTTLS was asked for and is not offered", async () => {
  await assert.rejects(imap.open({ ...user.account, imapSecurity: "starttls" }).verify(), {
    code: "tls_failed",
  });
  await assert.rejects(imap.open({ ...user.account, imapSecurity: "ssl" }).verify(), { code: "tls_failed" });
  assert.deepEqual(server.logins, []);
});
