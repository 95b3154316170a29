import { json, LIST, readRows } from "./sql.js";

/** Maps each JSON list of folder ids to its placement's id, adding the new ones. */
export const placementsFor = async (db, folderLists) => {
  const list = json(folderLists);
  await db.run("INSERT OR IGNORE INTO placements (folderIds) SELECT value FROM json_each(?)", [list]);
  return new Map(await readRows(db, "folderIds, id", `FROM placements WHERE folderIds IN ${LIST}`, [list]));
};
