import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import PostalMime from "postal-mime";
import { startTestBackend } from "../../testkit/backend.js";
import { startDovecot } from "../../testkit/dovecot.js";
import { startSmtp } from "../../testkit/smtp.js";
import { newMessage, sentOf, signIn, withSmtp } from "./support/api.js";
import { started } from "./support/servers.js";

const dovecot = await started(startDovecot());
const backend = await started(startTestBackend());
backend.dns.records.push({ name: "smtp.gmail.com", type: "A", data: "127.0.0.1" });

const setUp = async (t, { changes, options } = {}) => {
  const user = await dovecot.addUser();
  const smtp = await started(startSmtp({ options }), t);
  return { user, smtp, api: await signIn(backend.url, { ...withSmtp(user.account, smtp), ...changes }) };
};
const serverAt = ({ port }, host = "127.0.0.1") => ({
  host,
  port,
  security: "none",
  username: "alias",
  password: "own",
});
const SENT = { refused: [], filed: true, revision: 0 };

describe("POST /send", { concurrency: true }, () => {
  test("delivers the files whole, and puts one copy, with its Bcc, in Sent", async (t) => {
    const { user, smtp, api } = await setUp(t);
    const files = [randomBytes(1_000_000), Buffer.from(".\r\n.\r\n")];
    const attachments = files.map((_, index) => ({ fileName: `${index}.bin`, mimeType: "application/zip" }));
    const { body } = await api.sendAndFile(
      newMessage({ attachments, bcc: [{ address: "cy@three.test" }] }),
      files,
    );
    assert.deepEqual(body, SENT);

    const [{ from, to, raw, username }] = smtp.deliveries;
    assert.deepEqual([from, to, username], ["me@mail.test", ["ada@one.test", "cy@three.test"], user.email]);
    const delivered = await PostalMime.parse(raw);
    assert.equal(delivered.bcc, undefined);
    assert.ok(delivered.attachments.every(({ content }, index) => files[index].equals(Buffer.from(content))));

    const copies = await sentOf(user);
    assert.equal(copies.length, 1);
    assert.match(copies[0].toString(), /^Bcc: cy@three\.test/m);
  });

  test("answers before the copy is made, and tells its own account alone when it is", async (t) => {
    const [{ user, api }, other] = [await setUp(t), await setUp(t)];
    const message = newMessage();
    const path = `/send/${message.id}`;
    assert.deepEqual((await api.get(path)).body, { filed: false });
    assert.deepEqual((await api.send(message)).body, { ...SENT, filed: false });
    assert.deepEqual((await api.get(path)).body, { filed: true });
    assert.equal((await sentOf(user)).length, 1);
    assert.deepEqual((await other.api.get(path)).body, { filed: false });
  });

  test("adds no copy when the provider files its own a moment later", async (t) => {
    const { user, smtp, api } = await setUp(t);
    let filing;
    smtp.switches.onDelivery = ({ raw }) => void (filing = sleep(300).then(() => user.append("Sent", raw)));
    assert.deepEqual((await api.sendAndFile(newMessage())).body, SENT);
    await filing;
    assert.equal((await sentOf(user)).length, 1);
  });

  test("leaves the copy to Gmail, unless the login there is another mailbox's", async (t) => {
    const { user, smtp, api } = await setUp(t, { changes: { smtpHost: "smtp.gmail.com" } });
    assert.deepEqual((await api.sendAndFile(newMessage())).body, SENT);
    assert.equal((await sentOf(user)).length, 0);
    await api.sendAndFile(newMessage({ smtp: serverAt(smtp, "smtp.gmail.com") }));
    assert.equal((await sentOf(user)).length, 1);
  });

  test("uses an alias's own server and login", async (t) => {
    const { smtp, api } = await setUp(t);
    const own = await started(startSmtp({ users: { alias: "own" } }), t);
    await api.sendAndFile(newMessage({ from: { address: "alias@two.test" }, smtp: serverAt(own) }));
    assert.deepEqual(
      own.deliveries.map(({ from }) => from),
      ["alias@two.test"],
    );
    assert.deepEqual(smtp.logins, []);
  });

  test("names refused recipients, and gives the others no second copy", async (t) => {
    const { smtp, api } = await setUp(t);
    smtp.switches.refuseRecipients = ["ben@two.test"];
    const message = newMessage({ cc: [{ address: "ben@two.test" }] });
    const expected = { ...SENT, refused: [{ address: "ben@two.test", detail: "550 5.1.1 No such user" }] };
    assert.deepEqual((await api.sendAndFile(message)).body, expected);
    assert.deepEqual((await api.sendAndFile(message)).body, expected);
    assert.deepEqual(
      smtp.deliveries.map(({ to }) => to),
      [["ada@one.test"]],
    );
  });

  test("can be tried again under the same id after any outright refusal", async (t) => {
    const { user, smtp, api } = await setUp(t);
    const message = newMessage();
    const refusals = [
      [{ refuseLogin: true }, "auth_failed"],
      [{ refuseRecipients: ["ada@one.test"] }, "recipients_refused"],
      [{ refuseData: true }, "server_refused"],
      [{ refuseData: [451, "4.3.0 Try later"] }, "temporarily_refused"],
    ];
    const usual = { ...smtp.switches };
    for (const [switches, code] of refusals) {
      Object.assign(smtp.switches, usual, switches);
      assert.equal((await api.sendAndFile(message)).body.error.code, code);
    }
    assert.deepEqual(await sentOf(user), []);
    Object.assign(smtp.switches, usual);
    assert.deepEqual((await api.sendAndFile(message)).body, SENT);
    assert.equal(smtp.deliveries.length, 1);
  });

  test("says so when the message is larger than the server takes", async (t) => {
    const { api } = await setUp(t, { options: { size: 100 } });
    const { error } = (await api.sendAndFile(newMessage())).body;
    assert.deepEqual([error.code, error.service], ["too_large", "smtp"]);
  });

  test("refuses to send from an account that is for reading only", async () => {
    const api = await signIn(backend.url, (await dovecot.addUser()).account);
    assert.equal((await api.sendAndFile(newMessage())).body.error.field, "smtp");
  });

  test("never resends when the copy fails, and files the delivered revision alone", async (t) => {
    const { user, smtp, api } = await setUp(t);
    const message = newMessage({ revision: 1 });
    smtp.switches.onDelivery = () => user.setPassword("changed");
    assert.deepEqual((await api.sendAndFile(message)).body, { ...SENT, filed: false, revision: 1 });

    const again = await signIn(backend.url, { ...withSmtp(user.account, smtp), password: "changed" });
    const edited = { ...message, revision: 2, subject: "Edited" };
    assert.deepEqual((await again.sendAndFile(edited)).body, { ...SENT, filed: false, revision: 1 });
    assert.deepEqual((await again.sendAndFile(message)).body, { ...SENT, revision: 1 });
    assert.equal(smtp.deliveries.length, 1);
    assert.deepEqual(await sentOf(user), [smtp.deliveries[0].raw]);
  });

  test("with fileOnly delivers nothing, even for an id that it has never seen", async (t) => {
    const { user, smtp, api } = await setUp(t);
    assert.deepEqual((await api.sendAndFile(newMessage({ fileOnly: true }))).body, SENT);
    assert.deepEqual(smtp.logins, []);
    assert.equal((await sentOf(user)).length, 1);
  });
});
