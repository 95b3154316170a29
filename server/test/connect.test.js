import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestBackend } from "../../testkit/backend.js";
import { startDovecot } from "../../testkit/dovecot.js";
import { startSmtp } from "../../testkit/smtp.js";
import { apiAt, withSmtp } from "./support/api.js";
import { startDeadServer, startSilentServer, started } from "./support/servers.js";

const dovecot = await started(startDovecot());
const backend = await started(startTestBackend());
const api = apiAt(backend.url);
const user = await dovecot.addUser();

const faultOf = async (account, at = api) => {
  const { error } = (await at.post("/connect/test", account)).body;
  return [error?.code, error?.service];
};

test("logs in to both servers, however the settings were pasted", async (t) => {
  const smtp = await started(startSmtp({ users: [user] }), t);
  const { body } = await api.post("/connect/test", {
    ...withSmtp(user.account, smtp),
    email: ` ${user.email.toUpperCase()}\u200b`,
    username: ` ${user.email} `,
    imapHost: " imap://LocalHost/ ",
    imapPort: ` ${dovecot.port}`,
    smtpSecurity: "None",
  });
  assert.deepEqual(body, { ok: true });
  assert.deepEqual(smtp.logins, [{ username: user.email, password: user.password }]);
});

test("blames IMAP when both logins fail, and SMTP only when IMAP works", async (t) => {
  const smtp = await started(startSmtp({ users: {} }), t);
  const account = withSmtp(user.account, smtp);
  assert.deepEqual(await faultOf({ ...account, password: "wrong" }), ["auth_failed", "imap"]);

  const { status, body } = await api.post("/connect/test", account);
  assert.equal(status, 401);
  assert.deepEqual(body.error, {
    code: "auth_failed",
    message: "Authentication failed",
    detail: "535 5.7.8 Authentication credentials invalid",
    service: "smtp",
  });
});

test("tests IMAP alone for an account with no SMTP server", async () => {
  assert.deepEqual((await api.post("/connect/test", { ...user.account, smtpHost: "" })).body, { ok: true });
});

const LOGIN_REPLIES = [
  [454, "4.7.0 Temporary authentication failure", "temporarily_refused"],
  [534, "5.7.9 Application-specific password required", "auth_failed"],
  [535, "5.7.139 Authentication unsuccessful, basic authentication is disabled.", "microsoft_no_passwords"],
  [550, "5.7.30 Basic authentication is not supported for Client Submission.", "microsoft_no_passwords"],
  [504, "5.7.4 Unrecognized authentication type", "login_unsupported"],
];
for (const [status, text, code] of LOGIN_REPLIES) {
  test(`reads "${status} ${text}" as ${code}`, async (t) => {
    const smtp = await started(startSmtp(), t);
    smtp.switches.refuseLogin = [status, text];
    assert.deepEqual(await faultOf(withSmtp(user.account, smtp)), [code, "smtp"]);
  });
}

test("does not pass a password that a server without AUTH never checked", async (t) => {
  const smtp = await started(startSmtp({ options: { disabledCommands: ["AUTH", "STARTTLS"] } }), t);
  assert.deepEqual(await faultOf(withSmtp(user.account, smtp)), ["login_unsupported", "smtp"]);
});

test("gives an Exchange username to SMTP as typed", async (t) => {
  const smtp = await started(
    startSmtp({ users: { "CORP\\ada": "pässword " }, options: { authMethods: ["LOGIN"] } }),
    t,
  );
  const server = {
    host: "127.0.0.1",
    port: smtp.port,
    security: "none",
    username: "CORP\\ada",
    password: "pässword ",
  };
  assert.deepEqual((await api.post("/connect/smtp", server)).body, { ok: true });
});

test("logs in to iCloud's SMTP with the full address", async (t) => {
  const smtp = await started(startSmtp(), t);
  const { account } = await dovecot.addUser("robin");
  backend.dns.records.push({ name: "smtp.mail.me.com", type: "A", data: "127.0.0.1" });
  await api.post("/connect/test", {
    ...withSmtp(account, smtp),
    email: "robin@icloud.com",
    smtpHost: "smtp.mail.me.com",
  });
  assert.equal(smtp.logins[0].username, "robin@icloud.com");
});

test("refuses Microsoft's servers without even looking them up", async () => {
  for (const path of ["/connect/test", "/sessions"]) {
    const hosts = { imapHost: "Outlook.Office365.com", smtpHost: "smtp.office365.com" };
    const { body } = await api.post(path, { ...withSmtp(user.account, { port: 587 }), ...hosts });
    assert.equal(body.error.code, "microsoft_no_passwords");
  }
  assert.doesNotMatch(backend.dns.asked.join(), /office365/);
});

test("calls an unknown or dead SMTP host unreachable", async (t) => {
  const account = withSmtp(user.account, await started(startDeadServer(), t));
  assert.deepEqual(await faultOf(account), ["host_unreachable", "smtp"]);
  assert.deepEqual(await faultOf({ ...account, smtpHost: "nowhere.test" }), ["host_unreachable", "smtp"]);
});

test("dials no private host that the setting leaves out", async (t) => {
  const server = await started(startDeadServer(), t);
  const guarded = apiAt((await started(startTestBackend({ env: { MAIL_ALLOW_HOSTS: "" } }), t)).url);
  const account = withSmtp({ ...user.account, imapPort: server.port }, server);
  assert.deepEqual(await faultOf(account, guarded), ["host_blocked", "imap"]);

  const { body } = await guarded.post("/connect/smtp", {
    ...account,
    host: "localhost",
    port: server.port,
    security: "ssl",
  });
  assert.match(body.error.detail, /MAIL_ALLOW_HOSTS/);
  assert.equal(server.connections(), 0);
});

test("says which server kept silent", async (t) => {
  const silent = await started(startSilentServer(), t);
  const hasty = apiAt((await started(startTestBackend({ env: { DEADLINE_MS: "2000" } }), t)).url);
  const [imap, smtp] = await Promise.all([
    faultOf({ ...user.account, imapPort: silent.port, imapSecurity: "ssl" }, hasty),
    faultOf(withSmtp(user.account, silent, "ssl"), hasty),
  ]);
  assert.deepEqual(imap, ["timeout", "imap"]);
  assert.deepEqual(smtp, ["timeout", "smtp"]);
});
