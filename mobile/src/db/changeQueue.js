import { LIMITS } from "../../../common/limits.js";
import { addFolder, getFolder, isCurrent, listFolders, touchFolder } from "./folders.js";
import { regroupMessages } from "./regroup.js";
import { chunksOf, deleteRows, json, LIST, readRows, rowsOf, updateRecord } from "./sql.js";
import { DELETED_FOR_GOOD } from "./triage.js";

const IN_FLUX = `FROM copies INDEXED BY copiesInFlux
  WHERE coalesce(wantRead, wantStarred, wantFolderId, movedTo) IS NOT NULL
    AND folderId IN (SELECT id FROM folders WHERE accountId = ?)`;

// Flags go before moves, because a move gives the message a new UID.
const KINDS = [
  { wanted: "wantRead", settled: "read" },
  { wanted: "wantStarred", settled: "starred" },
  { wanted: "wantFolderId", settled: "movedTo" },
];
// Few enough for a slow server to move within the deadline.
const UIDS_PER_CHANGE = Math.min(500, LIMITS.uidsPerRequest);

/** The account's queued changes, in the order to replay them: `{ wanted, settled, value, folder, uids, target }`. */
export const queuedChanges = async (db, accountId) => {
  const rows = await readRows(
    db,
    `folderId, uid, ${KINDS.map(({ wanted }) => wanted).join(", ")}`,
    `${IN_FLUX} AND movedTo IS NULL`,
    [accountId],
  );
  if (!rows.length) return [];
  const folders = new Map((await listFolders(db, accountId)).map((folder) => [folder.id, folder]));
  return KINDS.flatMap((kind, index) => {
    const groups = new Map();
    for (const [folderId, uid, ...values] of rows) {
      const value = values[index];
      if (value === null) continue;
      const key = `${folderId} ${value}`;
      if (!groups.has(key)) groups.set(key, { ...kind, value, folder: folders.get(folderId), uids: [] });
      groups.get(key).uids.push(uid);
    }
    return [...groups.values()].flatMap((change) =>
      chunksOf(
        change.uids.sort((a, b) => a - b),
        UIDS_PER_CHANGE,
      ).map((uids) => ({
        ...change,
        uids,
        target: kind.settled === "movedTo" ? folders.get(change.value) : undefined,
      })),
    );
  });
};

/** The folder at the path that the server moved mail to, which it may just have created. */
const folderAt = async (db, target, path) => {
  const known = (await listFolders(db, target.accountId)).find((folder) => folder.path === path);
  if (known) return known.id;
  if ((await getFolder(db, target.id))?.path !== null)
    return (await addFolder(db, target.accountId, { ...target, path })).id;
  await updateRecord(db, "folders", target.id, { path });
  return target.id;
};

/** Records the server's answer. A refused change is dropped, which shows the server's word again. */
export const settleChange = async (db, { wanted, settled, value, folder, uids, target }, result) => {
  if (!(await isCurrent(db, folder))) return;
  const where = `folderId = ? AND uid IN ${LIST}`;
  const params = [folder.id, json(uids)];
  const ids = (await readRows(db, "messageId", `FROM copies WHERE ${where}`, params)).flat();

  // The user may have changed their mind while the request was out; that later wish stays queued.
  await db.run(`UPDATE copies SET ${wanted} = nullif(${wanted}, ?) WHERE ${where}`, [value, ...params]);
  const destroyed = settled === "movedTo" && value === DELETED_FOR_GOOD;
  let outcome = value;
  if (result.ok && destroyed) {
    await db.run(`DELETE FROM copies WHERE ${where}`, params);
  } else if (result.ok && target?.id !== folder.id) {
    if (target) outcome = await folderAt(db, target, result.path ?? target.path);
    await db.run(`UPDATE copies SET ${settled} = ? WHERE ${where}`, [outcome, ...params]);
  }
  await touchFolder(db, folder.id, uids[0], uids[uids.length - 1]);
  if (!result.ok || destroyed || outcome !== value) await regroupMessages(db, [...new Set(ids)]);
};

/** The copies that the server has moved away, as `[folderId, uid, movedTo]`. */
export const movedCopies = (db, accountId) =>
  readRows(db, "folderId, uid, movedTo", `${IN_FLUX} AND movedTo IS NOT NULL`, [accountId]);

/**
 * Drops moved copies once their new folders have been synced, handing on what the user did to them meanwhile.
 * Returns whether there was any such change, which now needs replaying.
 */
export const retireMovedCopies = async (db, moved) => {
  const old = `FROM ${rowsOf(["folderId", "uid", "movedTo"])} JOIN copies AS old USING (folderId, uid, movedTo)`;
  const rows = await readRows(db, "folderId, uid, messageId", old, [json(moved)]);
  const handedOn = await db.all(
    `UPDATE copies SET ${KINDS.map(({ wanted }) => `${wanted} = coalesce(earlier.${wanted}, copies.${wanted})`).join(", ")}
     FROM (SELECT old.* ${old} WHERE coalesce(wantRead, wantStarred, wantFolderId) IS NOT NULL) AS earlier
     WHERE copies.messageId = earlier.messageId AND copies.folderId = earlier.movedTo RETURNING 1`,
    [json(moved)],
  );
  await deleteRows(db, "copies", ["folderId", "uid"], rows);
  await regroupMessages(db, [...new Set(rows.map(([, , messageId]) => messageId))]);
  return handedOn.length > 0;
};
