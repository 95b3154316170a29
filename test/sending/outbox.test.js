import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, test } from "node:test";
import PostalMime from "postal-mime";
import { samplePdf } from "../../testkit/mail.js";
import { startSmtp } from "../../testkit/smtp.js";
import { noNetwork, startPhone } from "../support/phone.js";
import { receive, subjectsOnServer, useServers } from "../support/servers.js";

const loseReplies = (url, send) => (url.pathname === "/send" ? send().then(noNetwork) : noNetwork());

const setUp = async (t, { mail, backend }) => {
  const [user, smtp, phone] = await Promise.all([mail.addUser(), startSmtp(), startPhone(t, backend)]);
  t.after(smtp.stop);
  const accountId = await phone.add({
    ...user.account,
    smtpHost: "127.0.0.1",
    smtpPort: smtp.port,
    smtpSecurity: "none",
  });
  const outbox = () => phone.client.outbox;
  const send = async (fields) => {
    const draft = {
      ...(await outbox().compose()),
      to: "ada@one.test",
      subject: "Plan",
      bodyHtml: "Hi",
      ...fields,
    };
    await outbox().send(draft);
    return draft;
  };
  const entry = () => phone.idle().then(async () => (await outbox().list())[0]);
  const assertSentOnce = async () => {
    assert.equal((await entry()).state, "sent");
    assert.equal(smtp.deliveries.length, 1);
    assert.deepEqual(await subjectsOnServer(user, "sent"), ["Plan"]);
  };
  return { user, smtp, phone, accountId, outbox, send, entry, assertSentOnce };
};

describe("the outbox", { concurrency: true }, () => {
  const servers = useServers("dovecot", { env: { DEADLINE_MS: "8000" } });

  test("time offline uses no attempt, and mail queued when the app was killed goes once", async (t) => {
    const { phone, send, entry, assertSentOnce } = await setUp(t, servers);
    phone.client.sync.setOnline(false);
    await send();
    await phone.pass(3_600_000);
    const { state, attempts } = await entry();
    assert.deepEqual([state, attempts], ["queued", 0]);
    await phone.restart();
    await phone.sync();
    await assertSentOnce();
    assert.equal((await phone.person("ada@one.test")).subject, "Plan");
    await phone.pass(60_000);
    assert.equal(await entry(), undefined);
  });

  test("retries come after 10 s, 60 s and 5 min, and then it has failed with the server's error", async (t) => {
    const { phone, smtp, outbox, send, entry, assertSentOnce } = await setUp(t, servers);
    smtp.switches.refuseData = [451, "4.3.0 Disk full"];
    const { id } = await send();
    for (const [index, wait] of [10_000, 60_000, 300_000].entries()) {
      await phone.idle();
      await phone.pass(wait - 1);
      const { state, attempts } = await entry();
      assert.deepEqual([state, attempts], ["queued", index + 1]);
      await phone.pass(1);
    }
    const { state, error } = await entry();
    assert.equal(state, "failed");
    assert.match(error.detail, /Disk full/);
    smtp.switches.refuseData = false;
    await outbox().retry(id);
    await assertSentOnce();
  });

  test("a wrong SMTP password is not retried, and does not stop reading", async (t) => {
    const { phone, smtp, send, entry } = await setUp(t, servers);
    smtp.switches.refuseLogin = true;
    await send();
    assert.equal((await entry()).state, "failed");
    assert.equal((await phone.account()).status, "ok");
  });

  test("a lost reply never gives a second delivery", async (t) => {
    const { phone, send, entry, assertSentOnce } = await setUp(t, servers);
    phone.network.intercept = loseReplies;
    await send();
    assert.equal((await entry()).state, "queued");
    phone.network.intercept = null;
    await phone.sync();
    await assertSentOnce();
  });

  test("the app is killed while the server takes the message", async (t) => {
    const { phone, smtp, send, assertSentOnce } = await setUp(t, servers);
    const killed = new Promise((resolve) => (smtp.switches.onDelivery = () => phone.restart().then(resolve)));
    await send();
    await killed;
    await phone.database.run("UPDATE outbox SET state = 'sending'");
    await phone.restart();
    await phone.sync();
    await assertSentOnce();
  });

  test("editing a message that had in fact gone out sends nothing, and says so", async (t) => {
    const { phone, smtp, outbox, send, entry } = await setUp(t, servers);
    phone.network.intercept = loseReplies;
    const { id } = await send();
    await phone.idle();
    phone.network.intercept = null;
    await outbox().send({ ...(await outbox().edit(id)), subject: "Better plan" });
    assert.equal((await entry()).error.code, "sent_before_edit");
    assert.equal(smtp.deliveries.length, 1);
    await outbox().retry(id);
    await phone.idle();
    assert.match(String(smtp.deliveries[1].raw), /Subject: Better plan/);
  });

  test("silence after the data leaves the choice to the user", async (t) => {
    const { phone, smtp, outbox, send, entry } = await setUp(t, servers);
    smtp.switches.silentAfterData = true;
    const { id } = await send();
    assert.match((await entry()).error.message, /may have been sent/);
    smtp.switches.silentAfterData = false;
    await phone.pass(3_600_000);
    await phone.sync();
    assert.equal(smtp.deliveries.length, 1);
    await outbox().retry(id);
    assert.equal((await entry()).state, "sent");
    assert.equal(smtp.deliveries.length, 2);
  });

  test("refused recipients stay named, and the others get one copy", async (t) => {
    const { phone, smtp, outbox, send, entry, assertSentOnce } = await setUp(t, servers);
    smtp.switches.refuseRecipients = ["gone@one.test"];
    const draft = await send({ cc: "gone@one.test", bcc: "quiet@one.test" });
    await phone.idle();
    await outbox().save(draft);
    await assert.rejects(outbox().retry(draft.id), { code: "already_sending" });
    await phone.pass(3_600_000);
    assert.deepEqual(
      (await entry()).refused.map(({ address }) => address),
      ["gone@one.test"],
    );
    await assertSentOnce();
    assert.deepEqual(smtp.deliveries[0].to, ["ada@one.test", "quiet@one.test"]);
    assert.doesNotMatch(String(smtp.deliveries[0].raw), /quiet@/);
  });

  test("a reply goes out from the alias that received the mail, through its server, and joins the thread", async (t) => {
    const { user, phone, smtp, accountId, outbox } = await setUp(t, servers);
    const own = await startSmtp({ users: { "shop@mail.test": "alias secret" } });
    t.after(own.stop);
    const server = { smtpMode: "custom", smtpHost: "127.0.0.1", smtpPort: own.port, smtpSecurity: "none" };
    const alias = { accountId, name: "Shop", email: "Shop@mail.test", signature: "The Shop", ...server };
    await assert.rejects(phone.client.identities.test({ ...alias, smtpPassword: "wrong" }), {
      code: "auth_failed",
    });
    await phone.client.identities.save({ ...alias, smtpPassword: "alias secret" });
    await receive(user, "ada@one.test", "Order", { to: "shop@mail.test" });
    await phone.sync();

    const [{ id: messageId }] = (await phone.thread("ada@one.test")).messages;
    await outbox().send({ ...(await outbox().compose({ mode: "reply", messageId })), bodyHtml: "Thanks" });
    await phone.idle();
    assert.equal(smtp.deliveries.length, 0);
    const { from, subject, text } = await PostalMime.parse(own.deliveries[0].raw);
    assert.deepEqual([from.address, subject], ["shop@mail.test", "Re: Order"]);
    assert.match(text, /Thanks[^]*The Shop[^]*> Hello there/);
    assert.deepEqual(
      (await phone.thread("ada@one.test")).messages.map(({ direction }) => direction),
      ["in", "out"],
    );
  });

  test("a forward keeps its attachments, even if the original is moved before it goes", async (t) => {
    const { user, phone, smtp, outbox } = await setUp(t, servers);
    await receive(user, "ada@one.test", "Plan", {
      attachments: [{ filename: "plan ø.pdf", content: samplePdf() }],
    });
    await phone.sync();
    const [{ id: messageId }] = (await phone.thread("ada@one.test")).messages;
    const draft = await outbox().compose({ mode: "forward", messageId });
    writeFileSync(join(phone.dir, "picked"), "notes");
    const picked = { uri: join(phone.dir, "picked"), name: "notes.txt", mimeType: "text/plain", size: 5 };
    draft.attachments.push(await outbox().attach(draft, picked));
    await phone.triage("ada@one.test", "delete");
    await outbox().send({ ...draft, to: "bo@two.test" });
    await phone.idle();
    const { attachments } = await PostalMime.parse(smtp.deliveries[0].raw);
    assert.deepEqual(
      attachments.map(({ filename }) => filename),
      ["plan ø.pdf", "notes.txt"],
    );
    assert.deepEqual(Buffer.from(attachments[0].content), samplePdf());
  });
});

describe("the outbox and a backend that restarts", () => {
  const servers = useServers();

  test("in the middle of a send", async (t) => {
    const { phone, smtp, send, assertSentOnce } = await setUp(t, servers);
    let restarted;
    smtp.switches.onDelivery = () => void (restarted = servers.backend.restart());
    await send();
    await phone.idle();
    await restarted;
    await phone.pass(10_000);
    await assertSentOnce();
  });
});
