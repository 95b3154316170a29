import { unpackUids } from "../../../common/uidSet.js";
import { setBacklog } from "./folders.js";
import { markStale, regroupMessages } from "./regroup.js";
import { deleteRows, json, LIST, readRows, rowsOf, updateRecord, updateRows } from "./sql.js";

const unpackAll = (windows, field) => new Set(windows.flatMap((window) => unpackUids(window[field])));

/** The missing UIDs, ascending, each with its rank among the server's. Ranges not reported may hold any amount of mail. */
const rankMissing = (windows, wanted) => {
  const missing = [];
  const ranks = [];
  let rank = 0;
  let reached = 0;
  for (const { first, last, all } of [...windows].sort((a, b) => a.first - b.first)) {
    rank += first - reached - 1;
    reached = last;
    for (const uid of unpackUids(all)) {
      rank += 1;
      if (!wanted.has(uid)) continue;
      missing.push(uid);
      ranks.push(rank);
    }
  }
  return { missing, ranks };
};

/**
 * Makes the stored copies agree with the UID ranges that the server reported, and saves its state token with them.
 * Returns the ascending UIDs whose headers are missing, with the flags to store them under.
 */
export const applyWindows = async (db, folderId, { windows, state }) => {
  const [unmatched, unread, starred] = ["all", "unread", "starred"].map((field) => unpackAll(windows, field));
  const stored = await readRows(
    db,
    "uid, messageId, read, starred, movedTo",
    `FROM ${rowsOf(["first", "last"])} CROSS JOIN copies ON folderId = ? AND uid BETWEEN first AND last`,
    [json(windows.map(({ first, last }) => [first, last])), folderId],
  );

  const changed = [];
  const gone = [];
  for (const [uid, messageId, wasRead, wasStarred, movedTo] of stored) {
    const flags = [Number(!unread.has(uid)), Number(starred.has(uid))];
    if (!unmatched.delete(uid)) {
      // A copy that this device moved stands in for the new one until that has been fetched.
      if (movedTo === null) gone.push({ messageId, row: [folderId, uid] });
    } else if (movedTo !== null || flags[0] !== wasRead || flags[1] !== wasStarred) {
      changed.push({ messageId, row: [folderId, uid, ...flags, null] });
    }
  }

  const idsOf = (copies) => [...new Set(copies.map(({ messageId }) => messageId))];
  const key = ["folderId", "uid"];
  await updateRows(
    db,
    "copies",
    key,
    ["read", "starred", "movedTo"],
    changed.map(({ row }) => row),
  );
  await regroupMessages(db, idsOf(changed));
  // Mail moved by another client is about to turn up in its new folder, and keeps its id and cached body if it does.
  await deleteRows(
    db,
    "copies",
    key,
    gone.map(({ row }) => row),
  );
  if (gone.length) await markStale(db, `id IN ${LIST}`, [json(idsOf(gone))]);

  const { missing, ranks } = rankMissing(windows, unmatched);
  await updateRecord(db, "folders", folderId, {
    ...(state && { state }),
    touchedFirst: null,
    touchedLast: null,
  });
  await setBacklog(db, folderId, missing);
  return { missing, ranks, unread, starred, changed: changed.length > 0 };
};
