import assert from "node:assert/strict";
import { readFile, readdir, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { startTestBackend } from "../../testkit/backend.js";
import { startDovecot } from "../../testkit/dovecot.js";
import { makeMail } from "../../testkit/mail.js";
import { startSmtp } from "../../testkit/smtp.js";
import { createLog } from "../src/core/log.js";
import { apiAt, deliverTo, newMessage, signIn, withSmtp } from "./support/api.js";
import { started } from "./support/servers.js";

const dovecot = await started(startDovecot());
const backend = await started(startTestBackend());

const filesIn = async (folder) =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

test("a session outlives a restart, and ends when it is deleted", async () => {
  const api = await signIn(backend.url, (await dovecot.addUser()).account);
  await backend.restart();
  assert.equal((await api.get("/folders")).status, 200);
  assert.equal((await api.call("DELETE", "/sessions")).status, 204);
  assert.equal((await api.get("/folders")).body.error.code, "session_invalid");
});

test("ending a session does not disturb the calls of the one that replaces it", async () => {
  const { account } = await dovecot.addUser();
  const [old, fresh] = [await signIn(backend.url, account), await signIn(backend.url, account)];
  const syncs = Array.from({ length: 30 }, () => fresh.get("/sync", { folder: "INBOX" }));
  await Promise.race(syncs);
  await old.call("DELETE", "/sessions");
  assert.deepEqual(new Set((await Promise.all(syncs)).map(({ status }) => status)), new Set([200]));
});

test("every mail route needs a known token", async () => {
  const routes =
    "GET /folders,GET /sync,POST /details,POST /flags,GET /messages/1,GET /attachments/1,GET /thumbnails/1,POST /send,GET /send/1,DELETE /sessions";
  for (const token of [undefined, "unknown", "../sessions"]) {
    for (const route of routes.split(",")) {
      const { status, body } = await apiAt(backend.url, token).call(...route.split(" "));
      assert.deepEqual([status, body.error.code], [401, "session_invalid"], route);
    }
  }
});

test("one account's token cannot read another's mail", async () => {
  const [ada, ben] = [await dovecot.addUser(), await dovecot.addUser()];
  const place = await deliverTo(ada, await makeMail({ text: "For Ada alone" }));
  const [asAda, asBen] = [await signIn(backend.url, ada.account), await signIn(backend.url, ben.account)];

  assert.match((await asAda.get(`/messages/${place.uid}`, place)).body.text, /For Ada alone/);
  assert.deepEqual((await asBen.get("/sync", { folder: "INBOX" })).body.messages, []);
  for (const path of [`/messages/${place.uid}`, "/attachments/1"]) {
    assert.match((await asBen.get(path, place)).body.error.code, /message_missing|folder_renumbered/);
  }
});

test("a wrong password gets no session, even while the right one has a connection open", async () => {
  const { account } = await dovecot.addUser();
  await signIn(backend.url, account);
  const { body } = await apiAt(backend.url).post("/sessions", { ...account, password: "wrong" });
  assert.equal(body.error.code, "auth_failed");
});

test("a damaged session file asks for a new sign-in", async (t) => {
  const own = await started(startTestBackend(), t);
  const api = await signIn(own.url, (await dovecot.addUser()).account);
  await writeFile((await filesIn(own.dataDir))[0], "damaged");
  assert.equal((await api.get("/folders")).body.error.code, "session_invalid");
});

test("files and logs hold no password, token, address or subject", async (t) => {
  const own = await started(startTestBackend({ env: { LOG_LEVEL: "debug" } }), t);
  const smtp = await started(startSmtp(), t);
  const user = await dovecot.addUser("zelda@private.test", "hunter2-secret");
  const account = withSmtp(user.account, smtp);
  const place = await deliverTo(
    user,
    await makeMail({ from: "yorick@private.test", subject: "Confidential" }),
  );
  smtp.switches.refuseRecipients = ["xavier@private.test"];
  smtp.switches.onDelivery = ({ raw }) => user.append("Sent", raw);

  const api = await signIn(own.url, account);
  await api.post("/connect/discover", { email: user.email });
  await api.post("/connect/test", { ...account, password: "hunter2-wrong" });
  await api.post("/sessions", `{"password":"${user.password}`);
  await api.get("/sync", { folder: "INBOX" });
  await api.get("/sync", { folder: "Confidential" });
  await api.get(`/messages/${place.uid}`, place);
  const to = [{ address: "yorick@private.test" }, { address: "xavier@private.test" }];
  const alias = {
    host: "127.0.0.1",
    port: smtp.port,
    security: "none",
    username: "zelda",
    password: "hunter2-alias",
  };
  assert.equal(
    (await api.sendAndFile(newMessage({ to, subject: "Confidential", smtp: alias }))).body.refused.length,
    1,
  );

  const files = await filesIn(own.dataDir);
  assert.equal(files.length, 2);
  assert.ok(own.logs.length >= 7);
  const kept = [
    ...files,
    ...own.logs,
    ...(await Promise.all(files.map((file) => readFile(file, "latin1")))),
  ].join();
  assert.doesNotMatch(kept, /hunter2|zelda|yorick|xavier|private\.test|Confidential/i);
  assert.ok(!kept.includes(api.token));
  for (const file of files) assert.equal((await stat(file)).mode & 0o077, 0);
});

test("a logged error keeps its origin and loses its words", () => {
  const lines = [];
  const log = createLog({ level: "info", stream: { write: (line) => lines.push(line) } });
  const err = Object.assign(new TypeError("LOGIN zelda\n    at hunter2"), { response: "zelda" });
  log.error({ err }, "Failed");
  log.error({ err });
  log.error(err);
  assert.match(lines[0], /TypeError.*sessions\.test\.js/);
  assert.doesNotMatch(lines.join(), /zelda|hunter2/);
});
