import { LIMITS } from "../../../common/limits.js";
import { parseDate } from "../mailbox/parse/date.js";
import { flagStates } from "../mailbox/parse/flagStates.js";
import { createHeaderParser } from "../mailbox/parse/headers.js";
import { declaredCharset } from "../mailbox/parse/structure.js";
import { needsCharset } from "../mailbox/parse/text.js";
import { compareState, readState } from "./syncWindows.js";

const toMessage = ({ uid, internalDate = "", serverId, flags }, message, withFlags) => {
  message.uid = uid;
  message.arrivedAt = parseDate(internalDate.trim()) ?? message.sentAt ?? 0;
  if (serverId && !message.messageId) message.serverId = serverId;
  if (withFlags) Object.assign(message, flagStates(flags));
  return message;
};

const readMessages = async (mailbox, place, { sinceUid, beforeUid = Infinity, limit }) => {
  const withFlags = beforeUid === Infinity;
  const parse = createHeaderParser();
  const undecided = new Map();
  const convert = (row, charset) => toMessage(row, parse(row.bytes, charset), withFlags);

  const { uidValidity, total, rows } = await mailbox.readHeaders({
    ...{ ...place, sinceUid, beforeUid, limit, withFlags },
    convert: (row) => {
      if (row.bytes.length <= LIMITS.headerBytes && needsCharset(row.bytes)) undecided.set(row.uid, row);
      return convert(row);
    },
  });

  // Raw 8-bit headers are in the charset of the body, which only the structure gives for a multipart.
  const messages = new Map(rows.sort((a, b) => a.uid - b.uid).map((message) => [message.uid, message]));
  const uids = [...messages.keys()].filter((uid) => undecided.has(uid));
  const onRow = ({ uid, bodyStructure }) =>
    messages.set(uid, convert(undecided.get(uid), declaredCharset(bodyStructure)));
  if (uids.length > 0) await mailbox.readStructures({ ...place, uidValidity, uids, onRow });

  return { uidValidity, total, messages: [...messages.values()] };
};

const readChanges = async (mailbox, place, { state: token, recheck }) => {
  const known = readState(token);
  const trustsMark = known && !recheck && known.uidValidity === place.uidValidity;
  const found = await mailbox.readFlags({ ...place, knownMark: trustsMark ? known.mark : undefined });
  const { uidValidity, total } = found;
  if (!found.flags) return { uidValidity, total, topUid: known.topUid, windows: [] };
  const { state, ...changes } = compareState(found, known, recheck);
  return { uidValidity, total, ...changes, ...(state !== token && { state }) };
};

/** Answers `GET /sync`. */
export const syncFolder = async (mailbox, { folder, uidValidity, signal, ...query }) => {
  const place = { folder, uidValidity, signal };
  try {
    if (query.state === undefined) return { reset: false, ...(await readMessages(mailbox, place, query)) };

    const { topUid, ...changes } = await readChanges(mailbox, place, query);
    if (query.limit === 0 || topUid <= query.sinceUid) return { reset: false, ...changes, messages: [] };
    const { messages } = await readMessages(mailbox, { ...place, uidValidity: changes.uidValidity }, query);
    return { reset: false, ...changes, messages };
  } catch (error) {
    if (error.code !== "folder_renumbered") throw error;
    return { uidValidity: error.extra.uidValidity, reset: true };
  }
};
