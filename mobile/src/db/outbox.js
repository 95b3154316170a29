import { insertRecord, updateRecord } from "./sql.js";

const readEntry = (row) => ({
  ...row,
  draft: JSON.parse(row.draft),
  error: JSON.parse(row.error),
  refused: JSON.parse(row.refused),
  filed: Boolean(row.filed),
});

/** Every entry, newest first, without the bodies. */
export const listEntries = async (db) => {
  const rows = await db.all(
    `SELECT id, accountId, json_remove(draft, '$.bodyHtml', '$.quoteHtml') AS draft,
       state, attempts, dueAt, error, refused, filed, updatedAt
     FROM outbox ORDER BY updatedAt DESC, rowid DESC`,
    [],
  );
  return rows.map(readEntry);
};

export const getEntry = async (db, id) =>
  (await db.all("SELECT * FROM outbox WHERE id = ?", [id])).map(readEntry)[0];

export const insertEntry = (db, entry) => insertRecord(db, "outbox", entry);

export const updateEntry = (db, id, changes) => updateRecord(db, "outbox", id, changes);

export const deleteEntry = (db, id) => db.run("DELETE FROM outbox WHERE id = ?", [id]);

/** After a kill, a send that was under way is repeated under its id, which the backend delivers once. */
export const requeueInterrupted = (db) =>
  db.run("UPDATE outbox SET state = 'queued' WHERE state = 'sending'", []);
