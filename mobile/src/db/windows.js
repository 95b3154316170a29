import { unpackUids } from "../../../common/uidSet.js";
import { setBacklog } from "./folders.js";
import { markStale, regroupMessages } from "./regroup.js";
import { deleteRows, json, LIST, readRows, rowsOf, updateRecord, updateRows } from "./sql.js";

const unpackAll = (windows, field) => new Set(windows.flatMap((window) => unpackUids(window[field])));

/**
 * Makes the stored copies agree with the UID ranges that the server reported, and saves its state token with them.
 * Returns the ascending UIDs whose headers are missing, with the flags to store them under.
 */
export const applyWindows = async (db, folderId, { windows, state }) => {
  const [unmatched, unread, starred] = ["all", "unread", "starred"].map((field) => unpackAll(windows, field));
  const all = [...unmatched].sort((a, b) => a - b);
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

  const ranks = [...all.keys()].filter((rank) => unmatched.has(all[rank]));
  const missing = ranks.map((rank) => all[rank]);
  await updateRecord(db, "folders", folderId, {
    ...(state && { state }),
    touchedFirst: null,
    touchedLast: null,
  });
  await setBacklog(db, folderId, missing);
  return { missing, ranks, unread, starred, changed: changed.length > 0 };
};
