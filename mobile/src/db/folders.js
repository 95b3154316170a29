import { markStale } from "./regroup.js";
import { insertRecord, json, LIST, updateRecord } from "./sql.js";

const ROLE_ORDER = ["inbox", "sent", "archive", "other", "drafts", "spam", "trash"];
const NAMES_TO_CREATE = { archive: "Archive", trash: "Trash" };

const byImportance = (a, b) =>
  ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role) ||
  (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1);

export const listFolders = async (db, accountId) =>
  (await db.all("SELECT * FROM folders WHERE accountId = ?", [accountId])).sort(byImportance);

export const getFolder = async (db, id) => (await db.all("SELECT * FROM folders WHERE id = ?", [id]))[0];

/** Whether UIDs read when the folder was `folder` still mean the same mail. */
export const isCurrent = async (db, folder) =>
  (await getFolder(db, folder.id))?.uidValidity === folder.uidValidity;

export const addFolder = async (db, accountId, { path, name, role, holdsAll = false }) => {
  await insertRecord(db, "folders", { accountId, path, name, role, holdsAll });
  return (await db.all("SELECT * FROM folders WHERE id = last_insert_rowid()", []))[0];
};

const byDepth = (a, b) => a.name.split("/").length - b.name.split("/").length;

/** The account's topmost Archive or Trash. If it has none, one without a path holds the mail until the server creates it. */
export const folderForRole = async (db, accountId, role) =>
  (await listFolders(db, accountId)).filter((folder) => folder.role === role).sort(byDepth)[0] ??
  addFolder(db, accountId, { path: null, name: NAMES_TO_CREATE[role], role });

const markFoldersStale = (db, ids) =>
  markStale(db, `id IN (SELECT messageId FROM copies WHERE folderId IN ${LIST})`, [json(ids)]);

/** Forgets the copies, and with them their queued changes. The messages wait as stale, in case they turn up again. */
const emptyFolders = async (db, ids) => {
  await markFoldersStale(db, ids);
  await db.run(`DELETE FROM copies WHERE folderId IN ${LIST}`, [json(ids)]);
};

/** Starts a folder afresh under a new UIDVALIDITY. */
export const renumberFolder = async (db, id, uidValidity) => {
  await emptyFolders(db, [id]);
  const unknown = { backlogFirst: null, backlogLast: null, touchedFirst: null, touchedLast: null };
  await updateRecord(db, "folders", id, { uidValidity, state: "", ...unknown });
  return getFolder(db, id);
};

export const removeFolders = async (db, ids) => {
  if (!ids.length) return;
  const list = json(ids);
  await emptyFolders(db, ids);
  await markStale(
    db,
    `id IN (SELECT messageId FROM copies WHERE wantFolderId IN ${LIST} OR movedTo IN ${LIST})`,
    [list, list],
  );
  await db.run(`UPDATE copies SET wantFolderId = NULL WHERE wantFolderId IN ${LIST}`, [list]);
  await db.run(`DELETE FROM copies WHERE movedTo IN ${LIST}`, [list]);
  await db.run(`DELETE FROM folders WHERE id IN ${LIST}`, [list]);
};

const isAwaited = async (db, id) =>
  (await db.all("SELECT 1 FROM copies WHERE wantFolderId = ? LIMIT 1", [id])).length > 0;

/** Makes the account's folders those that the server lists. Returns whether anything changed. */
export const reconcileFolders = async (db, accountId, listed) => {
  const left = new Set(await listFolders(db, accountId));
  const byPath = new Map([...left].map((folder) => [folder.path, folder]));
  let changed = false;
  for (const { path, name, role, holdsAll = false } of [...listed].sort(byImportance)) {
    const folder = byPath.get(path) ?? [...left].find((other) => other.path === null && other.role === role);
    left.delete(folder);
    const sameKind = folder?.role === role && Boolean(folder.holdsAll) === holdsAll;
    if (sameKind && folder.path === path && folder.name === name) continue;
    changed = true;
    if (folder) await updateRecord(db, "folders", folder.id, { path, name, role, holdsAll });
    else await addFolder(db, accountId, { path, name, role, holdsAll });
    if (folder && !sameKind) await markFoldersStale(db, [folder.id]);
  }
  const gone = [];
  for (const { id, path } of left) if (path !== null || !(await isAwaited(db, id))) gone.push(id);
  await removeFolders(db, gone);
  return changed || gone.length > 0;
};

export const touchFolder = (db, id, first, last) =>
  db.run(
    `UPDATE folders SET touchedFirst = min(coalesce(touchedFirst, ?), ?), touchedLast = max(coalesce(touchedLast, 0), ?)
     WHERE id = ?`,
    [first, first, last, id],
  );

/** Records the span of the ascending UIDs whose headers are still to fetch. */
export const setBacklog = (db, id, uids) =>
  updateRecord(db, "folders", id, {
    backlogFirst: uids[0] ?? null,
    backlogLast: uids[uids.length - 1] ?? null,
  });
