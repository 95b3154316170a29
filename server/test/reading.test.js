import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { Readable } from "node:stream";
import { test } from "node:test";
import sharp from "sharp";
import { LIMITS } from "../../common/limits.js";
import { startTestBackend } from "../../testkit/backend.js";
import { startDovecot } from "../../testkit/dovecot.js";
import { makeMail, samplePdf, samplePng } from "../../testkit/mail.js";
import { makeThumbnail } from "../src/services/content/thumbnail.js";
import { deliverTo, signIn } from "./support/api.js";
import { started } from "./support/servers.js";

const dovecot = await started(startDovecot());
const backend = await started(startTestBackend());
const user = await dovecot.addUser();
const api = await signIn(backend.url, user.account);
const png = await samplePng();

const bodyOf = async (raw) => {
  const place = await deliverTo(user, await raw);
  return (await api.get(`/messages/${place.uid}`, place)).body;
};
const rawMail = (type, body) =>
  Buffer.from(`From: ada@one.test\r\nContent-Type: ${type}\r\n\r\n${body}`, "latin1");
const fileAt = async (route, content, contentType) => {
  const raw = await makeMail({ attachments: [{ filename: "file", content, contentType }] });
  return api.get(`/${route}/2`, await deliverTo(user, raw));
};

test("plain mail is decoded and unflowed, and has no HTML", async () => {
  assert.deepEqual(
    await bodyOf(
      rawMail("text/plain; charset=ISO-8859-1; format=flowed", "Gr\xfc\xdfe \r\n<b>\r\n> One \r\n> two"),
    ),
    {
      text: "Grüße <b>\n> One two",
      html: null,
      htmlWithImages: null,
      hasOwnColours: false,
      note: null,
    },
  );
});

test("HTML alone also gives text, in the charset that its meta tag names", async () => {
  const { html, text } = await bodyOf(rawMail("text/html", '<meta charset="windows-1251"><p>\xc4\xe0</p>'));
  assert.deepEqual([html, text], ["<p>Да</p>", "Да"]);
});

test("text between the HTML parts of a mixed message stays text", async () => {
  const parts =
    "--b\r\nContent-Type: text/html\r\n\r\n<p>One<!--\r\n--b\r\nContent-Type: text/plain\r\n\r\n<b>&amp;\r\n--b--\r\n";
  const { html } = await bodyOf(rawMail("multipart/mixed; boundary=b", parts));
  assert.equal(html, '<p>One</p><div style="white-space:pre-wrap">&lt;b&gt;&amp;amp;</div>');
});

test("an embedded image shows at once, and a remote one only on request", async () => {
  const html = '<img src="cid:logo@one.test"><img src="https://far.test/a.png">';
  const body = await bodyOf(
    makeMail({ html, attachments: [{ filename: "a.png", content: png, cid: "logo@one.test" }] }),
  );
  const logo = `<img src="data:image/png;base64,${png.toString("base64")}" />`;
  assert.equal(body.html, `${logo}<img />`);
  assert.equal(body.htmlWithImages, `${logo}<img src="https://far.test/a.png" />`);
});

test("one image used many times cannot swell the answer", async () => {
  const attachments = [{ filename: "a.png", content: Buffer.alloc(LIMITS.bodyBytes / 10), cid: "a" }];
  const { html, note } = await bodyOf(makeMail({ html: '<img src="cid:a">'.repeat(2000), attachments }));
  assert.equal(html.match(/base64/g).length, 10);
  assert.match(note, /images are too large/);
});

test("a body past the limit is cut, with a note", async () => {
  const { text, note } = await bodyOf(rawMail("text/plain", `${"x".repeat(998)}\r\n`.repeat(11_000)));
  assert.ok(text.length > LIMITS.bodyBytes * 0.99 && text.length <= LIMITS.bodyBytes);
  assert.match(note, /too long/);
});

test("HTML nested past the limit shows as text, with a note", async () => {
  const { text, html, note } = await bodyOf(rawMail("text/html", `${"<b>\r\n".repeat(5000)}Hello`));
  assert.deepEqual([text, html], ["Hello", null]);
  assert.match(note, /too complex/);
});

test("a message that is gone, or in a renumbered folder, is an error that says so", async () => {
  const place = await deliverTo(user, await makeMail());
  const codeOf = async (path, changes) => (await api.get(path, { ...place, ...changes })).body.error.code;
  assert.equal(await codeOf("/messages/9999"), "message_missing");
  assert.equal(await codeOf("/attachments/1", { uid: 9999 }), "message_missing");
  assert.equal(await codeOf("/thumbnails/1", { uidValidity: 1 }), "folder_renumbered");
});

test("an attachment arrives byte for byte, and never as an active type", async () => {
  for (const content of [randomBytes(3_000_000), Buffer.from("<script>\xe9</script>\n", "latin1")]) {
    const { bytes, headers } = await fileAt("attachments", content, "text/html; charset=iso-8859-1");
    assert.ok(bytes.equals(content));
    assert.equal(headers.get("Content-Type"), "application/octet-stream");
    assert.equal(headers.get("Content-Disposition"), "attachment");
  }
});

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: "teal" } });

test("a thumbnail is a small JPEG", async () => {
  for (const format of ["png", "jpeg", "gif", "webp"]) {
    const { bytes } = await fileAt(
      "thumbnails",
      await blank(900, 600).toFormat(format).toBuffer(),
      `image/${format}`,
    );
    const made = await sharp(bytes).metadata();
    assert.deepEqual([made.format, made.width, made.height], ["jpeg", 320, 320]);
  }
});

test("there is no thumbnail of SVG, a PDF, a broken image or too many pixels", async () => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>';
  const huge = await blank(9000, 8000).png({ compressionLevel: 1 }).toBuffer();
  for (const content of [svg, await samplePdf(), png.subarray(0, 40), huge]) {
    assert.equal((await fileAt("thumbnails", content, "image/png")).body.error.code, "no_thumbnail");
  }
});

test("a thumbnail that nobody waits for any more is not made", async () => {
  const mailbox = { openPart: () => Readable.from([png]) };
  await assert.rejects(makeThumbnail(mailbox, { signal: AbortSignal.abort() }), { name: "AbortError" });
});
