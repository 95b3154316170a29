/**
 * FETCH, which runs for every message of a mailbox. It reads imapflow's parsed reply itself, because imapflow's
 * `fetch()` hashes each row and turns each key back into text, which doubles the cost of a first sync.
 */
import { getStringList, getStringValue, parseBodystructure } from "imapflow/lib/tools.js";
import { createTimeShare } from "../../core/timeShare.js";

const turn = createTimeShare({ sliceMs: 8 });
// A FETCH's first rows are what somebody is waiting to see, so they go ahead of other commands' later ones.
const URGENT_ROWS = 100;
const BULK_DELAY_MS = 5000;

const atom = (value) => ({ type: "ATOM", value });
const LIST_START = Buffer.from("BODY[HEADER.FIELDS (");
const KEPT_LENGTH = "BODY[HEADER".length;

/** Every row repeats the header fields that were asked for. Dropping the list unparsed spares most of its tokens. */
const withoutFieldList = (line) => {
  const start = line.indexOf(LIST_START);
  const end = start < 0 ? -1 : line.indexOf("]", start);
  if (end < 0) return line;
  line.copyWithin(start + KEPT_LENGTH, end);
  return line.subarray(0, line.length - (end - start - KEPT_LENGTH));
};

/** Null where the structure is nested too deeply for imapflow, or malformed. */
const toStructure = (token) => {
  try {
    return Array.isArray(token) ? parseBodystructure(token) : null;
  } catch {
    return null;
  }
};

const readRow = ({ command: number, attributes: [kind, items = []], truncatedAttributes }) => {
  const row = { uid: kind.value.toUpperCase() === "UIDFETCH" ? Number(number) : undefined };
  if (truncatedAttributes) row.bodyStructure = null;
  for (let index = 0; index < items.length; index += 2) {
    const [key, token] = [items[index]?.value?.toUpperCase(), items[index + 1]];
    if (!token) continue;
    if (key === "UID") row.uid = Number(token.value);
    else if (key === "BODY")
      row.bytes = Buffer.isBuffer(token.value) ? token.value : Buffer.from(token.value);
    else if (key === "INTERNALDATE") row.internalDate = getStringValue(token);
    else if (key === "BODYSTRUCTURE") row.bodyStructure = toStructure(token);
    else if (key === "FLAGS") row.flags = new Set(getStringList(token));
    else if (key === "X-GM-MSGID") row.serverId = getStringValue(token);
    else if (key === "EMAILID") [row.serverId] = getStringList(token);
  }
  return row;
};

const itemsOf = (client, { names = [], withServerId, fields, section, start = 0, maxLength }) => {
  const serverId = client.capabilities.has("OBJECTID") ? "EMAILID" : client.isGmail && "X-GM-MSGID";
  const items = ["UID", ...names, withServerId && serverId].filter(Boolean).map(atom);
  const peek = atom("BODY.PEEK");
  if (fields) items.push({ ...peek, section: [atom("HEADER.FIELDS"), fields.map(atom)] });
  if (section) items.push({ ...peek, section: [atom(section.toUpperCase())], partial: [start, maxLength] });
  return items;
};

/**
 * Calls `onRow({ uid, bytes?, internalDate?, bodyStructure?, flags?, serverId? })` for the rows that have the
 * field `query.needs`. Others are unsolicited, such as another client's flag change. `query` has item `names`
 * and either header `fields` or a slice of a `section`. `set` must be within the server's MESSAGELIMIT.
 */
export const fetchRows = async (client, { set, byNumber = false }, query, onRow) => {
  let failure;
  const FETCH = (reply) => {
    // imapflow only logs what a handler throws, which would lose a message in silence.
    try {
      const row = readRow(reply);
      if (row.uid && row[query.needs] !== undefined) onRow(row);
    } catch (error) {
      failure ??= error;
    }
  };
  const startedAt = performance.now();
  let rows = 0;
  client.beforeReply = (reply) => {
    if (query.fields) reply.payload = withoutFieldList(reply.payload);
    rows += 1;
    return turn(startedAt + (rows > URGENT_ROWS ? BULK_DELAY_MS : 0));
  };
  try {
    const attributes = [{ type: "SEQUENCE", value: set }, itemsOf(client, query)];
    (await client.exec(byNumber ? "FETCH" : "UID FETCH", attributes, { untagged: { FETCH } })).next();
  } finally {
    client.beforeReply = undefined;
  }
  if (failure) throw failure;
};
