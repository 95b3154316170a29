import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { Readable } from "node:stream";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { LIMITS } from "../../common/limits.js";
import { startTestBackend } from "../../testkit/backend.js";
import { ApiError } from "../src/core/ApiError.js";
import { createStandIn } from "../src/mailbox/memory/index.js";
import { newMessage, signIn } from "./support/api.js";
import { started } from "./support/servers.js";

const DEADLINE_MS = 1500;
const PLACE = { folder: "INBOX", uidValidity: 1, uid: 1 };

/** A backend whose stand-in gives `part()` as the bytes of any attachment. */
const startWith = async (t, part) => {
  const standIn = createStandIn();
  const open = (account) =>
    Object.create(standIn.open(account), { openPart: { value: () => Readable.from(part()) } });
  const { url } = await started(startTestBackend({ sample: { ...standIn, open }, env: { DEADLINE_MS } }), t);
  return { url, standIn, api: await signIn(url, { ...standIn.settings, ...standIn.login }) };
};

/** Twenty pieces over twice the deadline, with no long pause. */
async function* trickle(bytes) {
  const size = Math.ceil(bytes.length / 20);
  for (let start = 0; start < bytes.length; start += size) {
    yield bytes.subarray(start, start + size);
    await sleep(DEADLINE_MS / 10);
  }
}

async function* stallAfter(bytes) {
  yield bytes;
  await new Promise(() => {});
}

const upload = async (t, pace) => {
  const { url, api, standIn } = await startWith(t);
  const form = new FormData();
  form.append("message", JSON.stringify(newMessage()));
  const encoded = new Response(form);
  const response = await fetch(`${url}/send`, {
    method: "POST",
    duplex: "half",
    headers: { Authorization: `Bearer ${api.token}`, "Content-Type": encoded.headers.get("Content-Type") },
    body: pace(Buffer.from(await encoded.arrayBuffer())),
  });
  return [response.status, standIn.relayed.length];
};

test("a download may outlast the deadline while it makes progress", async (t) => {
  const { api } = await startWith(t, () => trickle(Buffer.alloc(100, "a")));
  assert.equal((await api.get("/attachments/2", PLACE)).bytes.toString(), "a".repeat(100));
});

test("a download that stalls is cut off", async (t) => {
  const { api } = await startWith(t, () => stallAfter(Buffer.from("half")));
  await assert.rejects(api.get("/attachments/2", PLACE), TypeError);
});

test("a download that breaks is cut off", async (t) => {
  const { api } = await startWith(t, async function* broken() {
    yield Buffer.from("half");
    throw new ApiError("host_unreachable");
  });
  await assert.rejects(api.get("/attachments/2", PLACE), TypeError);
});

test("an upload may outlast the deadline while it makes progress", async (t) => {
  assert.deepEqual(await upload(t, trickle), [200, 1]);
});

test("an upload that stalls times out, and sends nothing", async (t) => {
  assert.deepEqual(await upload(t, (bytes) => stallAfter(bytes.subarray(0, -10))), [504, 0]);
});

test("large sends wait while the backend holds too many, and small ones still go", async (t) => {
  const standIn = createStandIn();
  const { url } = await started(startTestBackend({ sample: standIn }), t);
  const api = await signIn(url, { ...standIn.settings, ...standIn.login });
  const headers = {
    Authorization: `Bearer ${api.token}`,
    "Content-Type": "multipart/form-data; boundary=x",
    "Content-Length": LIMITS.attachmentTotalBytes,
  };
  const stalled = Array.from({ length: LIMITS.uploadsAtOnceBytes / LIMITS.attachmentTotalBytes + 1 }, () =>
    request(`${url}/send`, { method: "POST", headers }).on("error", () => {}),
  );
  stalled.forEach((upload) => upload.flushHeaders());
  const [refusal] = await Promise.race(stalled.map((upload) => once(upload, "response")));
  assert.equal(refusal.statusCode, 503);

  const sendLarge = () => api.send(newMessage({ html: "large ".repeat(200_000) }));
  assert.equal((await sendLarge()).body.error.code, "temporarily_refused");
  assert.equal((await api.send(newMessage())).status, 200);
  stalled.forEach((upload) => upload.destroy());
  while ((await sendLarge()).status !== 200);
  assert.equal(standIn.relayed.length, 2);
});
