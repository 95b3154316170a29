import assert from "node:assert/strict";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { LIMITS } from "../../common/limits.js";
import { startTestBackend } from "../../testkit/backend.js";
import { readConfig } from "../src/core/config.js";
import { createStandIn } from "../src/mailbox/memory/index.js";
import { apiAt, newMessage, signIn } from "./support/api.js";
import { started } from "./support/servers.js";

const sample = createStandIn();
const account = { ...sample.settings, ...sample.login };
const backend = await started(startTestBackend({ sample }));
const api = await signIn(backend.url, account);

const refusal = ({ status, body }) => [status, body.error.field];

test("a malformed request names its field", async () => {
  const wrong = {
    email: "robin",
    username: " ",
    password: "a\r\nb",
    imapHost: "a b",
    imapPort: 70000,
    smtpSecurity: "tls",
  };
  for (const [field, value] of Object.entries(wrong)) {
    assert.deepEqual(refusal(await api.post("/connect/test", { ...account, [field]: value })), [400, field]);
    assert.deepEqual(refusal(await api.post("/sessions", { ...account, [field]: undefined })), [400, field]);
  }
  const place = { folder: "INBOX", uidValidity: 1, uid: 1 };
  assert.deepEqual(refusal(await api.get("/messages/1:*", place)), [400, "uid"]);
  assert.deepEqual(refusal(await api.get("/messages/1", { folder: "INBOX" })), [400, "uidValidity"]);
  assert.deepEqual(refusal(await api.get("/attachments/1%5D", place)), [400, "partId"]);
  assert.deepEqual(refusal(await api.get("/attachments/%E0", place)), [400, "path"]);
  assert.deepEqual(refusal(await api.post("/sessions", "{")), [400, "body"]);
  assert.deepEqual(refusal(await api.post("/sessions", [])), [400, "body"]);
  assert.deepEqual(refusal(await api.post("/connect/discover")), [400, "email"]);
  assert.equal((await api.get("/nothing")).body.error.code, "not_found");
});

test("an oversized request names its field", async () => {
  const long = (length) => ({ ...account, username: "x".repeat(length + 1) });
  assert.deepEqual(refusal(await api.post("/sessions", long(LIMITS.fieldLength))), [413, "username"]);
  assert.deepEqual(refusal(await api.post("/sessions", long(LIMITS.requestBytes))), [413, "body"]);
});

test("a send that is malformed or past a limit is refused, and nothing goes out", async () => {
  const people = (count) => Array.from({ length: count }, (_, index) => ({ address: `p${index}@one.test` }));
  const file = { fileName: "a.bin", mimeType: "application/octet-stream" };
  const half = Buffer.alloc(LIMITS.attachmentTotalBytes / 2 + 1);
  const many = Array(LIMITS.attachmentCount + 1);
  const cases = [
    [{ id: "1" }, [], 400, "id"],
    [{ to: [] }, [], 400, "to"],
    [{ cc: [{ address: "a@one.test\r\nBcc: b@one.test" }] }, [], 400, "cc.0.address"],
    [{ attachments: [file] }, [], 400, "files"],
    [{ to: people(LIMITS.recipients), bcc: people(1) }, [], 413, "to"],
    [{ subject: "x".repeat(LIMITS.subjectLength + 1) }, [], 413, "subject"],
    [{ html: "x".repeat(LIMITS.attachmentTotalBytes) }, [], 413, "message"],
    [{ attachments: [file, file] }, [half, half], 413, "files"],
    [{ attachments: [...many].fill(file) }, [...many].fill("x"), 413, "files"],
  ];
  for (const [changes, files, ...expected] of cases) {
    assert.deepEqual(refusal(await api.send(newMessage(changes), files)), expected);
  }
  assert.deepEqual(refusal(await api.post("/send", newMessage())), [400, "message"]);
  assert.deepEqual(sample.relayed, []);
});

test("the stand-in is found by its address, and its relay records an alias's host and From", async () => {
  assert.deepEqual(
    (await api.post("/connect/discover", { email: account.email })).body.settings,
    sample.settings,
  );
  assert.deepEqual((await api.post("/connect/test", account)).body, { ok: true });

  const smtp = {
    host: "alias.sample.test",
    port: 465,
    security: "ssl",
    username: "alias",
    password: "secret",
  };
  assert.deepEqual((await api.post("/connect/smtp", smtp)).body, { ok: true });
  const { body } = await api.sendAndFile(newMessage({ from: { address: "alias@sample.test" }, smtp }));
  assert.deepEqual(body, { refused: [], filed: true, revision: 0 });
  assert.deepEqual(sample.relayed.splice(0), [
    { host: smtp.host, from: "alias@sample.test", to: ["ada@one.test"] },
  ]);
});

test("mail is compressed, never cached, and open to any origin", async () => {
  const { headers } = await api.get("/sync", { folder: "INBOX" });
  assert.match(headers.get("Content-Encoding"), /gzip|br/);
  assert.equal(headers.get("Cache-Control"), "no-store");
  assert.equal(headers.get("Access-Control-Allow-Origin"), "*");

  const preflight = await apiAt(backend.url).call("OPTIONS", "/sync");
  assert.equal(preflight.status, 204);
  assert.equal(preflight.headers.get("Access-Control-Allow-Headers"), "Authorization,Content-Type,X-Account");
});

test("a call ends at the deadline", async (t) => {
  const slow = createStandIn();
  const hasty = await started(startTestBackend({ sample: slow, env: { DEADLINE_MS: "1000" } }), t);
  const session = await signIn(hasty.url, account);
  slow.switches.delayMs = 5000;
  const { status, body } = await session.get("/folders");
  assert.deepEqual([status, body.error.code], [504, "timeout"]);
});

for (const [proxies, statusOfSecondClient] of [
  ["", 429],
  ["1", 200],
]) {
  test(`tokenless routes are limited for each client, with TRUST_PROXY="${proxies}"`, async (t) => {
    const env = { RATE_LIMIT_PER_MINUTE: "2", TRUST_PROXY: proxies };
    const { url } = await started(startTestBackend({ sample, env }), t);
    const from = (client) =>
      apiAt(url).post("/connect/discover", account, { headers: { "X-Forwarded-For": client } });

    await Promise.all([from("192.0.2.1"), from("192.0.2.1")]);
    const { error } = (await from("192.0.2.1")).body;
    assert.equal(error.code, "rate_limited");
    assert.ok(error.retryAfterMs > 0);
    assert.equal((await from("192.0.2.2")).status, statusOfSecondClient);

    const session = await signIn(url, account);
    await session.post("/connect/test", account);
    assert.equal((await session.post("/sessions", account)).status, 429);
    for (const path of ["/health", "/folders"]) assert.equal((await session.get(path)).status, 200);
  });
}

test("the web app is served, with only its hashed files kept by the browser", async (t) => {
  const webDir = await mkdtemp(join(tmpdir(), "web-"));
  t.after(() => rm(webDir, { recursive: true }));
  await mkdir(join(webDir, "assets"));
  await writeFile(join(webDir, "index.html"), "<p>App</p>");
  await writeFile(join(webDir, "assets", "sqlite.0123.wasm"), "wasm");
  const site = apiAt((await started(startTestBackend({ webDir }), t)).url);

  const page = await site.get("/");
  assert.equal(page.bytes.toString(), "<p>App</p>");
  assert.equal(page.headers.get("Cache-Control"), "no-cache");
  assert.match(page.headers.get("Content-Security-Policy"), /script-src 'self'/);
  const { headers } = await site.get("/assets/sqlite.0123.wasm");
  assert.equal(headers.get("Content-Type"), "application/wasm");
  assert.match(headers.get("Cache-Control"), /immutable/);
});

test("settings default to loopback with no private host allowed, and a wrong one is named", () => {
  const { host, allowHosts, trustProxy, port } = readConfig({ HOST: " ", PORT: "" });
  assert.deepEqual([host, port, allowHosts, trustProxy], ["127.0.0.1", 8787, [], 0]);
  assert.deepEqual(readConfig({ MAIL_ALLOW_HOSTS: " a.lan, b.lan," }).allowHosts, ["a.lan", "b.lan"]);
  assert.throws(() => readConfig({ PORT: "http" }), /PORT/);
  assert.throws(() => readConfig({ TRUST_PROXY: "true" }), /TRUST_PROXY/);
});
