import { cleanAddress } from "../../../common/inputRules.js";
import { hashText } from "./hash.js";
import { cleanName } from "./names.js";
import { oneLine } from "./text.js";

const DAY_MS = 86_400_000;
const LATEST_TIME = 2 ** 32 * 1000;

const toParty = ([written, name]) => {
  const address = cleanAddress(oneLine(written));
  return [address, cleanName(name, address)];
};

const toParties = (list) => {
  const parties = list?.map(toParty).filter(([address]) => address);
  return parties?.length ? parties : undefined;
};

/** The Date header, unless it is missing or over a day after arrival. */
const messageTime = ({ sentAt, arrivedAt }) => {
  const time = sentAt > 0 && sentAt <= arrivedAt + DAY_MS ? sentAt : arrivedAt;
  return Math.min(Math.max(time, 0), LATEST_TIME);
};

/**
 * A header from `GET /sync` as the device keeps it. A party is `[address, name]`.
 * `place` names this copy, for mail that has no id by which another copy could be recognised.
 */
export const readHeader = (header, place) => ({
  subject: oneLine(header.subject),
  date: messageTime(header),
  envelope: {
    from: header.from && toParty(header.from),
    to: toParties(header.to),
    cc: toParties(header.cc),
    bcc: toParties(header.bcc),
    replyTo: toParties(header.replyTo),
    sentAt: header.sentAt,
    messageId: header.messageId,
    inReplyTo: header.inReplyTo,
    references: header.references,
    otherId: header.messageId ? undefined : (header.serverId ?? place),
    note: header.note,
  },
});

export const senderOf = (envelope) => envelope.from ?? ["", ""];

/** Equal for the copies of one message in an account. A Message-ID alone is not enough: senders reuse them. */
export const identityOf = ({ envelope, subject }) =>
  envelope.otherId ?? `${envelope.messageId}\n${senderOf(envelope)[0]}\n${envelope.sentAt}\n${subject}`;

/** An integer to look an identity up by. It leads with the time, so a page of mail writes to one spot of the index. */
export const identityHashOf = ({ envelope }, identity) =>
  envelope.sentAt > 0 && envelope.sentAt < LATEST_TIME
    ? Math.floor(envelope.sentAt / 1000) * 2 ** 20 + (hashText(identity) % 2 ** 20)
    : hashText(identity);
