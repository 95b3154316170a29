import MailComposer from "nodemailer/lib/mail-composer";
import MimeNode from "nodemailer/lib/mime-node";
import { domainOf } from "../../../../common/inputRules.js";
import { ApiError } from "../../core/ApiError.js";
import { plainTextOf } from "../content/html.js";
import { extractImages } from "./embeddedImages.js";

/** The address as SMTP needs it, with its domain in punycode. nodemailer drops one that it cannot write. */
const wireAddress = (person, field) => {
  const [address] = new MimeNode().setEnvelope({ to: [{ ...person }] }).getEnvelope().to;
  if (!address)
    throw new ApiError("bad_request", { field, detail: `${person.address} is not an email address` });
  return address;
};

const recipientsOf = (message) => {
  const recipients = new Map();
  for (const field of ["to", "cc", "bcc"]) {
    for (const person of message[field]) {
      const wire = wireAddress(person, field);
      if (!recipients.has(wire.toLowerCase()))
        recipients.set(wire.toLowerCase(), { wire, given: person.address });
    }
  }
  return recipients;
};

/** Builds the bytes to deliver, which have no Bcc header, and the copy for Sent, which has. */
export const composeMail = async (message, date) => {
  const from = wireAddress(message.from, "from");
  const recipients = recipientsOf(message);
  const messageId = `${message.id}@${/^[\w.-]+$/.exec(domainOf(from))?.[0] ?? "grouped-mail.invalid"}`;
  const { html, images } = extractImages(message.html, messageId);

  const files = message.attachments.map(({ fileName, mimeType, bytes }) => ({
    filename: fileName,
    contentType: mimeType,
    contentDisposition: "attachment",
    content: bytes,
  }));
  const root = new MailComposer({
    from: message.from,
    to: message.to,
    cc: message.cc,
    bcc: message.bcc,
    subject: message.subject,
    inReplyTo: message.inReplyTo,
    references: message.references,
    messageId,
    date: new Date(date),
    // So that a copy built later for Sent has the same bytes.
    baseBoundary: message.id,
    text: (await plainTextOf([html])) || "\n",
    html,
    attachments: [...images, ...files],
    // IMAP servers such as Cyrus refuse a bare line feed in the copy.
    newline: "windows",
    disableFileAccess: true,
    disableUrlAccess: true,
  }).compile();
  const raw = await root.build();

  const sentCopy = () => {
    if (message.bcc.length === 0) return raw;
    root.keepBcc = true;
    return Buffer.concat([Buffer.from(root.buildHeaders()), raw.subarray(raw.indexOf("\r\n\r\n"))]);
  };
  const nameRefused = (refused) =>
    refused.map(({ address, detail }) => ({ address: recipients.get(address.toLowerCase()).given, detail }));

  const envelope = { from, to: [...recipients.values()].map(({ wire }) => wire) };
  return { messageId, envelope, raw, sentCopy, nameRefused };
};
