import assert from "node:assert/strict";
import { test } from "node:test";
import PostalMime from "postal-mime";
import { messageSchema } from "../src/schemas/sendSchemas.js";
import { composeMail } from "../src/services/send/compose.js";
import { newMessage } from "./support/api.js";

const compose = async (changes, files = []) => {
  const message = messageSchema.parse(newMessage(changes));
  message.attachments.forEach((attachment, index) => (attachment.bytes = Buffer.from(files[index])));
  const mail = await composeMail(message, Date.UTC(2026, 1, 10));
  return { ...mail, id: message.id, parsed: await PostalMime.parse(mail.raw) };
};

test("the message has its text, threading headers and an id of the caller's making", async () => {
  const { id, raw, parsed } = await compose({
    html: "<div>One\n</div><div>two &amp; <b>three</b></div><blockquote>Earlier</blockquote>",
    inReplyTo: "b@one.test",
    references: ["a@one.test", "<b@one.test>"],
  });
  assert.equal(parsed.messageId, `<${id}@mail.test>`);
  assert.equal(parsed.inReplyTo, "<b@one.test>");
  assert.equal(parsed.references, "<a@one.test> <b@one.test>");
  assert.equal(parsed.text.trim(), "One\ntwo & three\n\n> Earlier");
  assert.doesNotMatch(raw.toString(), /[^\r]\n/);
});

test("Bcc is in the envelope and the Sent copy, and not in what is delivered", async () => {
  const { raw, envelope, sentCopy, parsed } = await compose({
    bcc: [{ name: "Cy", address: "cy@three.test" }],
  });
  assert.deepEqual(envelope.to, ["ada@one.test", "cy@three.test"]);
  assert.doesNotMatch(raw.toString(), /bcc:|three\.test/i);
  const copy = await PostalMime.parse(sentCopy());
  assert.deepEqual(copy.bcc, [{ name: "Cy", address: "cy@three.test" }]);
  assert.deepEqual([copy.messageId, copy.date, copy.html], [parsed.messageId, parsed.date, parsed.html]);
});

test("no field can add a header or a recipient", async () => {
  const attack = "x\r\nX-Evil: 1\r\n\r\n";
  const { raw, envelope, parsed } = await compose(
    {
      from: { name: attack, address: "me@mail.test" },
      to: [{ name: 'Ada" <eve@evil.test>, "', address: "ada@one.test" }],
      subject: attack,
      inReplyTo: attack,
      references: [attack],
      attachments: [{ fileName: attack, mimeType: `text/plain${attack}`, path: import.meta.filename }],
    },
    ["bytes"],
  );
  assert.doesNotMatch(raw.toString(), /^X-Evil/im);
  assert.deepEqual(envelope.to, ["ada@one.test"]);
  assert.deepEqual(
    parsed.to.map(({ address }) => address),
    ["ada@one.test"],
  );
  assert.equal(Buffer.from(parsed.attachments[0].content).toString(), "bytes");
});

test("names, subjects, files and addresses may be in any script", async () => {
  const { envelope, parsed, nameRefused } = await compose(
    {
      from: { name: "Åsa, Öberg", address: "me@bücher.test" },
      to: [{ address: "ada@bücher.test" }, { address: "用户@one.test" }, { address: "reply+AbC@one.test" }],
      cc: [{ address: "ADA@bücher.test" }],
      subject: "Привет 👋",
      attachments: [{ fileName: "résumé “1”.pdf", mimeType: "application/pdf" }],
    },
    ["%PDF"],
  );
  assert.deepEqual(envelope, {
    from: "me@xn--bcher-kva.test",
    to: ["ada@xn--bcher-kva.test", "用户@one.test", "reply+AbC@one.test"],
  });
  assert.deepEqual([parsed.from.name, parsed.subject], ["Åsa, Öberg", "Привет 👋"]);
  assert.equal(parsed.attachments[0].filename, "résumé “1”.pdf");
  assert.equal(nameRefused([{ address: envelope.to[0] }])[0].address, "ada@bücher.test");
});

test("a data: image becomes one related part, and the same words in text stay text", async () => {
  const url = "data:image/png;base64,AQID";
  const { parsed } = await compose({ html: `<img src="${url}"><p>src="${url}"</p><img src='${url}'>` });
  const [{ contentId, content, related }, ...others] = parsed.attachments;
  const cid = `cid:${contentId.slice(1, -1)}`;
  assert.equal(parsed.html.trim(), `<img src="${cid}"><p>src="${url}"</p><img src='${cid}'>`);
  assert.deepEqual([[...new Uint8Array(content)], related, others], [[1, 2, 3], true, []]);
});

test("files keep their bytes whatever type they claim, even with no body", async () => {
  const files = ["a\nb\r", "--x\n", "", "plain"];
  const attachments = ["text/plain", "multipart/mixed", "image/png", null].map((mimeType) => ({
    fileName: "f",
    mimeType,
  }));
  const { parsed } = await compose({ html: "", attachments }, files);
  assert.deepEqual(
    parsed.attachments.map(({ content }) => Buffer.from(content).toString()),
    files,
  );
});
