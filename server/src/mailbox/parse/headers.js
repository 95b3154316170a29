import libmime from "libmime";
import { LIMITS } from "../../../../common/limits.js";
import { parseAddresses } from "./addresses.js";
import { clipHeaders } from "./clipHeaders.js";
import { parseDate } from "./date.js";
import { decodeText, decodeWords, oneLine } from "./text.js";

const ADDRESS_FIELDS = Object.entries({ to: "to", cc: "cc", bcc: "bcc", replyTo: "reply-to" });

export const HEADER_FIELDS = [
  ...["from", "subject", "date", "message-id", "in-reply-to", "references"],
  ...ADDRESS_FIELDS.map(([, field]) => field),
];

const ID_LENGTH = 998;
// libmime drops a whole field that holds one of these.
const LINE_SEPARATORS = /[\u2028\u2029]/g;
const EXCHANGE_STUB = /^Retrieval using the IMAP4 protocol failed/;

const NOTES = {
  headers: "This message's headers are too large to show in full.",
  recipients: `Only the first ${LIMITS.recipients} recipients of each kind are shown.`,
  references: "This message refers to very many others. Only the first and the latest are linked.",
  unreadable: "This message's headers could not be read.",
  stub: "Exchange could not convert this item for IMAP. Open it in Outlook.",
};

/** Ids without their brackets. Some mailers leave the brackets out, and some fold a line inside an id. */
const parseIds = (value) => {
  const bracketed = value.match(/<[^<>]+>/g)?.map((id) => id.slice(1, -1).replace(/\s/g, ""));
  const ids = bracketed ?? value.split(/[\s,<>]+/).filter((word) => word.includes("@"));
  return ids.filter((id) => id && id.length <= ID_LENGTH);
};

const addIds = (message, fields) => {
  const ownId = fields["message-id"]?.[0] ?? "";
  const messageId = parseIds(ownId)[0] ?? /^[^\s<>]{1,998}$/.exec(ownId)?.[0];
  if (messageId) message.messageId = messageId;

  // Old mailers name the author first: Message from Ada <ada@one.test> of "Monday" <id@one.test>.
  const replyHeader = fields["in-reply-to"]?.[0];
  const inReplyTo = replyHeader && parseIds(replyHeader).at(replyHeader.startsWith("<") ? 0 : -1);
  if (inReplyTo) message.inReplyTo = inReplyTo;

  const references = fields.references ? parseIds(fields.references.join(" ")) : [];
  if (references.length > LIMITS.references) message.note = NOTES.references;
  // The first and the latest link a thread as well as all would, and its cost then does not grow with the square.
  references.splice(1, references.length - LIMITS.referencesKept);
  if (references.length > 0) message.references = references;
};

const addPeople = (message, fields, addressesIn) => {
  const from = fields.from && addressesIn(fields.from[0])[0];
  if (from) message.from = from;
  for (const [key, field] of ADDRESS_FIELDS) {
    if (!fields[field]) continue;
    const list = addressesIn(fields[field].join(", "));
    if (list.length > LIMITS.recipients) message.note = NOTES.recipients;
    if (list.length > 0) message[key] = list.slice(0, LIMITS.recipients);
  }
};

/**
 * Gives `(bytes, charset?) => fields`, with the header fields of a message in docs/api.md. The parser remembers
 * the address lines that it has seen, so make one for each page of messages.
 */
export const createHeaderParser = () => {
  const seen = new Map();
  const addressesIn = (value) => seen.get(value) ?? seen.set(value, parseAddresses(value)).get(value);

  const parse = (bytes, charset) => {
    const fields = libmime.decodeHeaders(decodeText(bytes, charset).replace(LINE_SEPARATORS, " "));
    const message = {};
    addIds(message, fields);
    addPeople(message, fields, addressesIn);

    const rawSubject = fields.subject?.[0].slice(0, 16 * LIMITS.subjectLength);
    const subject = rawSubject && oneLine(decodeWords(rawSubject), LIMITS.subjectLength);
    if (subject) message.subject = subject;
    const sentAt = fields.date && parseDate(fields.date[0]);
    if (sentAt !== undefined) message.sentAt = sentAt;

    if (!message.from && EXCHANGE_STUB.test(subject)) message.note = NOTES.stub;
    return message;
  };

  // The libraries may throw on input that nobody foresaw, and that must cost one message its headers at most.
  return (bytes, charset) => {
    try {
      if (bytes.length <= LIMITS.headerBytes) return parse(bytes, charset);
      return { ...parse(clipHeaders(bytes, HEADER_FIELDS), charset), note: NOTES.headers };
    } catch {
      return { note: NOTES.unreadable };
    }
  };
};
