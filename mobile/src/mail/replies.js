import { LIMITS } from "../../../common/limits.js";
import { canWriteTo, formatParty } from "./addresses.js";
import { senderOf } from "./headers.js";
import { escapeHtml, textToHtml } from "./html.js";
import { UNKNOWN_SENDER } from "./names.js";
import { forwardSubject, replySubject } from "./subjects.js";

const addressesOf = (...lists) => lists.flatMap((list) => list ?? []).map(([address]) => address);
const asField = (parties = []) => parties.map(formatParty).join(", ");
const senderLine = (envelope) => formatParty(senderOf(envelope)) || UNKNOWN_SENDER;

/** The identity that received the message, or that wrote it. `identities` are its account's. */
export const replyIdentity = ({ envelope, direction }, identities) => {
  const { to, cc, bcc } = envelope;
  const candidates = direction === "out" ? [senderOf(envelope)[0]] : addressesOf(to, cc, bcc);
  const match = candidates.map((address) => identities.find(({ email }) => email === address)).find(Boolean);
  return match ?? identities.find(({ isDefault }) => isDefault);
};

/** Answering one's own message writes to its recipients again. */
export const replyRecipients = ({ envelope, direction }, ownAddresses, toAll) => {
  const seen = new Set(ownAddresses);
  const usable = (parties = []) => parties.filter(([address]) => canWriteTo(address));
  const fresh = (parties) => usable(parties).filter(([address]) => !seen.has(address) && seen.add(address));

  const replyTo = usable(envelope.replyTo);
  const author = replyTo.length ? replyTo : [senderOf(envelope)];
  const first = direction === "out" ? (envelope.to ?? envelope.cc) : author;
  const to = [...fresh(first), ...(toAll ? fresh(envelope.to) : [])];
  const cc = toAll ? fresh(envelope.cc) : [];
  if (to.length) return { to, cc };
  if (cc.length) return { to: cc, cc: [] };
  // Mail from the user to the user: a web form's, whose Reply-To names the writer, or a note to self.
  const others = fresh(replyTo);
  return { to: others.length ? others : usable(first), cc: [] };
};

const threadHeaders = ({ messageId, inReplyTo, references = inReplyTo ? [inReplyTo] : [] }) => {
  const chain = messageId ? [...references, messageId] : references;
  return {
    inReplyTo: messageId ?? null,
    references: chain.filter((_, index) => index === 0 || index > chain.length - LIMITS.referencesKept),
  };
};

export const replyFields = (message, body, ownAddresses, toAll) => {
  const { to, cc } = replyRecipients(message, ownAddresses, toAll);
  const intro = `On ${new Date(message.date).toUTCString()}, ${senderLine(message.envelope)} wrote:`;
  return {
    to: asField(to),
    cc: asField(cc),
    subject: replySubject(message.subject),
    quoteHtml: body
      ? `<div><br>${escapeHtml(intro)}</div><blockquote type="cite">${textToHtml(body.text)}</blockquote>`
      : "",
    ...threadHeaders(message.envelope),
  };
};

export const forwardFields = ({ envelope, subject, date }, body) => {
  const lines = [
    "---------- Forwarded message ----------",
    `From: ${senderLine(envelope)}`,
    `Date: ${new Date(date).toUTCString()}`,
    `Subject: ${subject}`,
    envelope.to && `To: ${asField(envelope.to)}`,
    envelope.cc && `Cc: ${asField(envelope.cc)}`,
  ];
  const original = body.htmlWithImages ?? body.html ?? textToHtml(body.text);
  return {
    subject: forwardSubject(subject),
    quoteHtml: `<div><br>${textToHtml(lines.filter(Boolean).join("\n"))}<br><br></div><div>${original}</div>`,
    ...threadHeaders(envelope),
    inReplyTo: null,
  };
};
