import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";
import { samplePdf } from "../../testkit/mail.js";
import { noNetwork, startPhone } from "../support/phone.js";
import { receive, useServers } from "../support/servers.js";

const filesUnder = (dir) =>
  readdirSync(dir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

const storedBytes = (phone) => Buffer.concat(filesUnder(phone.dir).map((file) => readFileSync(file)));
const emailsOf = (rows) => rows.map(({ email }) => email);

describe("accounts", () => {
  const servers = useServers("courier");

  const userWith = async (from, fields) => {
    const user = await servers.mail.addUser();
    await receive(user, from, `From ${from}`, fields);
    return user;
  };

  test("a failed connection saves nothing, and an account cannot be added twice", async (t) => {
    const { account } = await userWith("ada@one.test");
    const phone = await startPhone(t, servers.backend);
    await assert.rejects(phone.add({ ...account, password: "wrong" }), { message: "Authentication failed" });
    assert.deepEqual([await phone.client.accounts.list(), phone.secrets.size], [[], 0]);

    await phone.add({
      ...account,
      email: ` ${account.email.toUpperCase()} `,
      username: "",
      imapHost: " 127.0.0.1 ",
      imapPort: ` ${account.imapPort}`,
    });
    assert.equal((await phone.account()).email, account.email);
    await assert.rejects(phone.add(account), { code: "account_exists" });
  });

  test("the database holds no password or token", async (t) => {
    const phone = await startPhone(t, servers.backend);
    const accountId = await phone.add((await userWith("ada@one.test")).account);
    const smtp = { smtpMode: "custom", smtpHost: "smtp.test", smtpPort: 465, smtpSecurity: "ssl" };
    await phone.client.identities.save({
      accountId,
      name: "Shop",
      email: "shop@mail.test",
      ...smtp,
      smtpPassword: "alias secret",
    });
    assert.equal(phone.secrets.size, 3);
    assert.ok(storedBytes(phone).includes("ada@one.test"));
    for (const secret of phone.secrets.values()) assert.ok(!storedBytes(phone).includes(secret));
  });

  test("a wrong password is tried once and stops no other account, until it is updated", async (t) => {
    const [first, second] = [await userWith("ada@one.test"), await userWith("bo@two.test")];
    const phone = await startPhone(t, servers.backend);
    const id = await phone.add(first.account);
    await phone.add(second.account);
    await first.setPassword("changed");
    await receive(first, "cy@three.test", "Locked away");
    await receive(second, "dee@four.test", "Still comes");

    const attempts = servers.mail.logins.length;
    await phone.sync();
    await phone.pass(3_600_000);
    await servers.backend.restart();
    await phone.restart();
    phone.network.intercept = (_url, send, { headers }) => (
      assert.notEqual(headers["X-Account"], id),
      send()
    );
    assert.equal(servers.mail.logins.length, attempts + 1);
    await phone.sync();
    assert.deepEqual(
      (await phone.client.accounts.list()).map(({ status }) => status),
      ["authError", "ok"],
    );
    assert.deepEqual(emailsOf(await phone.people()), ["dee@four.test", "bo@two.test", "ada@one.test"]);

    phone.network.intercept = null;
    await phone.client.accounts.update(id, { password: "changed" });
    await phone.idle();
    assert.deepEqual(emailsOf(await phone.people({ scope: { accountId: id } })), [
      "cy@three.test",
      "ada@one.test",
    ]);
  });

  test("a temporary refusal is retried later, and is never a wrong password", async (t) => {
    const user = await userWith("ada@one.test");
    const phone = await startPhone(t, servers.backend);
    await phone.add(user.account);
    await receive(user, "bo@two.test", "Later");
    servers.mail.switches.loginReply = "NO [UNAVAILABLE] Try later";
    await servers.backend.restart();
    await phone.sync();
    const { status, error } = await phone.account();
    assert.deepEqual([status, error.code], ["error", "temporarily_refused"]);

    servers.mail.switches.loginReply = undefined;
    await servers.backend.restart();
    await phone.pass(Math.max(error.retryAfterMs ?? 0, 30_000));
    assert.equal((await phone.account()).status, "ok");
    assert.ok(await phone.person("bo@two.test"));
  });

  test("no backend, or a login page in its place, means offline with the mail intact", async (t) => {
    const phone = await startPhone(t, servers.backend);
    await phone.add((await userWith("ada@one.test")).account);
    for (const intercept of [noNetwork, async () => new Response("<h1>Log in to Wi-Fi</h1>")]) {
      phone.network.intercept = intercept;
      await phone.sync();
      assert.equal((await phone.account()).status, "offline");
      assert.deepEqual(emailsOf(await phone.people()), ["ada@one.test"]);
    }
    phone.network.intercept = null;
    await phone.pass(15_000);
    assert.equal((await phone.account()).status, "ok");
  });

  test("a backend that lost its sessions gets a new one unasked", async (t) => {
    const user = await userWith("ada@one.test");
    const phone = await startPhone(t, servers.backend);
    await phone.add(user.account);
    await servers.backend.restart(() => rmSync(servers.backend.dataDir, { recursive: true }));
    await receive(user, "bo@two.test", "After");
    await phone.sync();
    assert.ok(await phone.person("bo@two.test"));
  });

  test("a message that the server cannot deliver stops nothing, and comes when it can", async (t) => {
    const user = await userWith("ada@one.test");
    servers.mail.switches.unfetchableUid = (await receive(user, "bo@two.test", "Stuck")).uid;
    await receive(user, "cy@three.test", "Fine");
    const phone = await startPhone(t, servers.backend);
    await phone.add(user.account);
    assert.deepEqual(emailsOf(await phone.people()), ["cy@three.test", "ada@one.test"]);
    servers.mail.switches.unfetchableUid = undefined;
    await phone.sync();
    assert.equal((await phone.person("bo@two.test")).snippet, "Hello there.");
  });

  test("pointing an account at another mailbox replaces its mail", async (t) => {
    const phone = await startPhone(t, servers.backend);
    const id = await phone.add((await userWith("ada@one.test")).account);
    const { account } = await userWith("bo@two.test");
    await phone.client.accounts.update(id, account);
    await phone.idle();
    assert.deepEqual(emailsOf(await phone.people()), ["bo@two.test"]);
    assert.equal((await phone.account()).identities[0].email, account.email);
  });

  test("bodies and files are kept for offline use, and go with the account", async (t) => {
    const attachments = [{ filename: "../../../escape.pdf", content: samplePdf() }];
    const [leaving, staying] = [
      await userWith("ada@one.test", { attachments, text: "Private words" }),
      await userWith("bo@two.test"),
    ];
    const phone = await startPhone(t, servers.backend);
    const id = await phone.add(leaving.account);
    await phone.add(staying.account);
    const token = phone.secrets.get(`token.${id}`);
    const [message] = (await phone.thread("ada@one.test")).messages;
    const open = () =>
      Promise.all([
        phone.client.conversations.body(message.id),
        phone.client.attachments.open(message.attachments[0]),
      ]);
    await open();

    phone.network.intercept = noNetwork;
    const [body, file] = await open();
    assert.match(body.text, /Private words/);
    assert.deepEqual(readFileSync(file), samplePdf());
    assert.ok(file.startsWith(join(phone.dir, "files", id)));

    phone.network.intercept = null;
    await phone.client.outbox.save({
      ...(await phone.client.outbox.compose({ accountId: id })),
      subject: "Unsent words",
    });
    await phone.client.accounts.remove(id);
    await phone.idle();
    assert.deepEqual(emailsOf(await phone.people()), ["bo@two.test"]);
    assert.deepEqual(
      [existsSync(file), phone.secrets.size, await phone.client.outbox.list()],
      [false, 2, []],
    );
    for (const text of ["Private words", "Unsent words", "ada@one.test"])
      assert.ok(!storedBytes(phone).includes(text), text);
    const answer = await fetch(`${servers.backend.url}/folders`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    assert.equal(answer.status, 401);
  });
});
