import { LIMITS } from "../../../../common/limits.js";
import { HEADER_FIELDS } from "../parse/headers.js";
import { fetchEach, messageFailure } from "./fetchEach.js";
import { fetchRows } from "./fetchRows.js";
import { openFolder } from "./openFolder.js";
import { searchUids } from "./search.js";

// A range that cannot hold more than this many times the limit is fetched without first listing it.
const SLACK = 3;

/** The usual query, and one for a message whose headers are too large to take in. */
const headerQueries = (withFlags) => {
  const shared = { names: ["INTERNALDATE", withFlags && "FLAGS"], withServerId: true, needs: "bytes" };
  return [
    { ...shared, fields: HEADER_FIELDS },
    { ...shared, section: "header", maxLength: LIMITS.headerBytes + 1 },
  ];
};

const rangeOf = (sinceUid, beforeUid) => `${sinceUid + 1}:${beforeUid === Infinity ? "*" : beforeUid - 1}`;

/** Under a MESSAGELIMIT a search costs round trips by the thousand messages, so it starts at the newest. */
const newestLiveUids = async (client, { sinceUid, beforeUid, limit }) => {
  const top = Math.min(beforeUid, client.opened.uidNext ?? Infinity);
  for (let span = client.messageLimit && top < Infinity ? 2 * limit : Infinity; ; span *= 8) {
    const floor = span === Infinity ? sinceUid : Math.max(sinceUid, top - span);
    const found = await searchUids(client, { uid: rangeOf(floor, beforeUid), deleted: false });
    const uids = found.filter((uid) => uid > floor && uid < beforeUid);
    if (uids.length >= limit || floor === sinceUid) return uids.slice(-limit);
  }
};

/** The range of one FETCH that needs no search first, if there is one. */
const directRange = (client, { sinceUid, beforeUid, limit }) => {
  const { total, uidNext = Infinity } = client.opened;
  if (client.messageLimit) return undefined;
  if (sinceUid === 0 && beforeUid === Infinity) {
    return { set: `${Math.max(1, total - limit + 1)}:${total}`, byNumber: true };
  }
  const width = Math.min(beforeUid, uidNext) - sinceUid - 1;
  return Math.min(width, total) <= SLACK * limit ? { set: rangeOf(sinceUid, beforeUid) } : undefined;
};

export const readHeaders = async (pool, { sinceUid, beforeUid, limit, withFlags, convert, ...asked }) => {
  const bounds = { sinceUid, beforeUid, limit };
  const queries = headerQueries(withFlags);
  const found = new Map();
  // "n:*" also returns the last message when its UID is below n.
  const keep = (row) => row.uid > sinceUid && row.uid < beforeUid && found.set(row.uid, convert(row));

  const { uidValidity, total, isComplete } = await pool.run(asked, async (client) => {
    found.clear();
    const opened = await openFolder(client, { ...asked, lastUid: beforeUid - 1 });
    if (opened.total === 0 || limit === 0 || sinceUid + 1 >= beforeUid)
      return { ...opened, isComplete: true };
    const range = directRange(client, bounds);
    const failure = range && (await messageFailure(client, () => fetchRows(client, range, queries[0], keep)));
    return { ...opened, isComplete: Boolean(range) && !failure && found.size <= limit };
  });
  if (isComplete) return { uidValidity, total, rows: [...found.values()] };

  const place = { ...asked, uidValidity };
  const wanted = await pool.run(place, async (client) => {
    await openFolder(client, { ...place, lastUid: beforeUid - 1 });
    return newestLiveUids(client, bounds);
  });
  const missing = wanted.filter((uid) => !found.has(uid));
  await fetchEach(pool, { ...place, hasDelivered: found.size > 0 }, missing, queries, keep);
  return { uidValidity, total, rows: wanted.filter((uid) => found.has(uid)).map((uid) => found.get(uid)) };
};
