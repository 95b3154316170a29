import MailComposer from "nodemailer/lib/mail-composer";

export { samplePdf, samplePng } from "../server/src/mailbox/memory/sampleFiles.js";

/** A raw message from nodemailer's message fields. An attachment is `{ filename, content, contentType?, cid? }`. */
export const makeMail = (fields = {}) => {
  const defaults = { from: "Ada Lind <ada@one.test>", to: "me@mail.test", subject: "Hello" };
  const body = fields.html === undefined ? { text: "Hello there." } : {};
  const message = new MailComposer({ ...defaults, ...body, ...fields, newline: "windows" }).compile();
  message.keepBcc = true;
  return message.build();
};
