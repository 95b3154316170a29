import assert from "node:assert/strict";
import { it } from "node:test";
import { createStandIn } from "../../src/mailbox/memory/index.js";
import { reader } from "./support.js";

const openSample = () => {
  const sample = createStandIn();
  return { sample, ...reader(sample.open({ ...sample.settings, ...sample.login })) };
};

it("holds a sample mailbox with a group thread, a PNG and a PDF", async () => {
  const { sync, details, subjects } = openSample();
  const inbox = await sync();
  assert.ok(new Set(inbox.messages.map(({ from }) => from[0].toLowerCase())).size >= 28);
  assert.ok(inbox.messages.some(({ references }) => references?.length === 3));
  assert.ok((await subjects("Sent")).includes("Re: Coast walk"));
  const files = (await details(inbox.messages.map(({ uid }) => uid))).flatMap(
    ({ attachments = [] }) => attachments,
  );
  assert.deepEqual(
    files.map(({ mimeType }) => mimeType),
    ["image/png", "application/pdf"],
  );
});

it("has switches for failure, auth refusal and delay", async () => {
  const { sample, sync } = openSample();
  Object.assign(sample.switches, { fail: true });
  await assert.rejects(sync(), { code: "host_unreachable" });
  Object.assign(sample.switches, { fail: false, refuseAuth: true });
  await assert.rejects(sync(), { code: "auth_failed" });
  Object.assign(sample.switches, { refuseAuth: false, delayMs: 3_600_000 });
  const deadline = new AbortController();
  const slow = sync({ signal: deadline.signal });
  deadline.abort(new Error("Too slow"));
  await assert.rejects(slow, { message: "Too slow" });
});
