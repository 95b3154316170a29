import assert from "node:assert/strict";
import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { startTestBackend, testSettings } from "../../testkit/backend.js";
import { startDovecot } from "../../testkit/dovecot.js";
import { startSmtp } from "../../testkit/smtp.js";
import { apiAt, newMessage, sentOf, signIn, withSmtp } from "./support/api.js";
import { started } from "./support/servers.js";

const dovecot = await started(startDovecot());

/** The SMTP server files its own copy, so that a send does not wait to see one. */
const startProvider = async (t, options) => {
  const user = await dovecot.addUser();
  const smtp = await started(startSmtp({ options }), t);
  smtp.switches.onDelivery = ({ raw }) => user.append("Sent", raw);
  return { user, smtp, account: withSmtp(user.account, smtp), message: newMessage() };
};

const setUp = async (t, env) => {
  const provider = await startProvider(t);
  const backend = await started(startTestBackend({ env }), t);
  return { ...provider, backend, api: await signIn(backend.url, provider.account) };
};

/** A backend in a child process. `send` starts it anew if it was killed. */
const startKillable = async (t, account) => {
  const { env, remove } = await testSettings();
  let child;
  const launch = async () => {
    child = fork(new URL("../src/main.js", import.meta.url), {
      env: { ...env, LOG_LEVEL: "silent" },
      execArgv: [],
    });
    return (await once(child, "message"))[0].url;
  };
  const kill = () => child.kill("SIGKILL") && once(child, "exit");
  t.after(async () => {
    await kill();
    await remove();
  });

  let api = await signIn(await launch(), account);
  const send = async (message) => {
    if (child.killed) api = apiAt(await launch(), api.token);
    return api.send(message);
  };
  return { kill, send };
};

test("repeats deliver once: at the same time, after a restart, and from a new session", async (t) => {
  const { user, smtp, account, message, backend, api } = await setUp(t);
  const answers = await Promise.all([1, 2, 3].map(() => api.sendAndFile(message)));
  await backend.restart();
  answers.push(await (await signIn(backend.url, account)).send({ ...message, id: message.id.toUpperCase() }));

  for (const { body } of answers) assert.deepEqual(body, { refused: [], filed: true, revision: 0 });
  assert.equal(smtp.deliveries.length, 1);
  assert.equal((await sentOf(user)).length, 1);
});

test("the same id from another mailbox is another message", async (t) => {
  const { message, backend, api } = await setUp(t);
  const other = await startProvider(t);
  await api.send(message);
  await (await signIn(backend.url, other.account)).send(message);
  assert.equal(other.smtp.deliveries.length, 1);
});

test("a caller that goes away does not stop the send, and learns the result later", async (t) => {
  const caller = new AbortController();
  const onMailFrom = (_address, _session, done) => done(caller.abort());
  const { smtp, account, message } = await startProvider(t, { onMailFrom });
  const api = await signIn((await started(startTestBackend(), t)).url, account);

  await assert.rejects(api.send(message, [], { signal: caller.signal }), { name: "AbortError" });
  assert.equal((await api.send(message)).status, 200);
  assert.deepEqual([smtp.logins.length, smtp.deliveries.length], [1, 1]);
});

test("silence after the data means maybe sent, for good", async (t) => {
  const { smtp, message, backend, api } = await setUp(t, { DEADLINE_MS: "3000" });
  smtp.switches.silentAfterData = true;
  assert.equal((await api.send(message)).body.error.code, "maybe_sent");
  smtp.switches.silentAfterData = false;
  await backend.restart();
  assert.equal((await api.send(message)).body.error.code, "maybe_sent");
  assert.equal(smtp.deliveries.length, 1);
});

test("a backend killed once the server has the message never delivers it again", async (t) => {
  const { smtp, account, message } = await startProvider(t);
  const backend = await startKillable(t, account);
  smtp.switches.onDelivery = backend.kill;
  await assert.rejects(backend.send(message));
  assert.equal((await backend.send(message)).body.error.code, "maybe_sent");
  assert.equal(smtp.deliveries.length, 1);
});

test("a backend killed before the data delivers it on the next try", async (t) => {
  const interruptions = [];
  const onRcptTo = async (_address, _session, done) => done(void (await interruptions.shift()?.()));
  const { smtp, account, message } = await startProvider(t, { onRcptTo });
  const backend = await startKillable(t, account);
  interruptions.push(backend.kill);
  await assert.rejects(backend.send(message));
  assert.equal((await backend.send(message)).status, 200);
  assert.equal(smtp.deliveries.length, 1);
});

test("nothing is delivered while the send cannot be recorded", async (t) => {
  const { smtp, message, backend, api } = await setUp(t);
  const ledger = join(backend.dataDir, "sent");
  await rm(ledger, { recursive: true });
  assert.equal((await api.send(message)).body.error.code, "internal");
  assert.equal(smtp.deliveries.length, 0);

  await mkdir(ledger);
  assert.equal((await api.send(message)).status, 200);
  assert.equal(smtp.deliveries.length, 1);
});

test("a damaged record counts as maybe sent", async (t) => {
  const { smtp, message, backend, api } = await setUp(t);
  await api.sendAndFile(message);
  const ledger = join(backend.dataDir, "sent");
  await writeFile(join(ledger, (await readdir(ledger))[0]), "");
  assert.equal((await api.send(message)).body.error.code, "maybe_sent");
  assert.equal(smtp.deliveries.length, 1);
});
