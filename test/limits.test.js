/** Mail far past each limit, through the app and a backend with a small heap. The runner's timeout caps the time. */
import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { testSettings } from "../testkit/backend.js";
import { startSimulator } from "../testkit/simulators/index.js";
import { forkBackend } from "../tools/node/backendProcess.js";
import { startPhone } from "./support/phone.js";
import { receive } from "./support/servers.js";

const HEAP_MB = 192;

let settings, mail, backend;
before(async () => {
  [settings, mail] = await Promise.all([testSettings(), startSimulator("dovecot")]);
  const cap = { NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}`, LOG_LEVEL: "silent" };
  backend = await forkBackend({ ...settings.env, ...cap });
});
after(() => Promise.all([backend.stop(), mail.stop(), settings.remove()]));

const many = (count, format) => Array.from({ length: count }, (_, index) => format(index));
const multipart = (id) => `Content-Type: multipart/mixed; boundary=b${id}x\r\n\r\n--b${id}x\r\n`;
const html = (content) => `Content-Type: text/html\r\n\r\n${content}`;

/** What follows the From line, and the note that the reader is given. */
const CASES = {
  "20 MB of headers": [() => `Subject: ${"word word\r\n ".repeat(1_700_000)}\r\n\r\nHi`, /too large/],
  "5,000 recipients": [
    () => `To: ${many(5000, (n) => `p${n}@x.test`).join(",\r\n ")}\r\n\r\nHi`,
    /first 500/,
  ],
  "10,000 References": [
    () => `References: ${many(10_000, (n) => `<${n}@x.test>`).join("\r\n ")}\r\n\r\nHi`,
    /refers/,
  ],
  "5,000 MIME levels": [() => `${many(5000, multipart).join("")}\r\nHi`, /too deeply|could not describe/],
  "20,000 MIME parts": [
    () => multipart(0) + many(20_000, () => "Content-Type: image/png\r\n\r\nx").join("\r\n--b0x\r\n"),
    /first 1000 parts/,
  ],
  "40 MB of text": [() => `\r\n${"A line of text.\r\n".repeat(2_400_000)}`, /too long/],
  "40 MB of HTML": [() => html("<p>A <b>line</b> of text.</p>\r\n".repeat(1_300_000)), /too long/],
  "a million HTML levels": [() => html(`${"<div>\r\n".repeat(1_000_000)}Hi`), /too complex/],
};

for (const [name, [content, note]] of Object.entries(CASES)) {
  test(`a message with ${name} shows under its sender, with a note`, async (t) => {
    const user = await mail.addUser();
    await user.append("INBOX", `From: Big <big@one.test>\r\n${content()}\r\n`);
    await receive(user, "ada@one.test", "Next to it");
    const phone = await startPhone(t, backend);
    await phone.add(user.account);

    assert.deepEqual((await phone.people()).map(({ email }) => email).sort(), [
      "ada@one.test",
      "big@one.test",
    ]);
    const [message] = (await phone.thread("big@one.test")).messages;
    const body = await phone.client.conversations.body(message.id);
    assert.match(`${message.note} ${body.note}`, note);
    assert.equal((await phone.account()).status, "ok");
  });
}
