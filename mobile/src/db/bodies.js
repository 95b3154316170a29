import { json } from "./sql.js";

export const getBody = async (db, messageId) => {
  const [row] = await db.all("SELECT body FROM bodies WHERE messageId = ?", [messageId]);
  return row ? JSON.parse(row.body) : null;
};

export const saveBody = (db, messageId, body) =>
  db.run("INSERT OR REPLACE INTO bodies SELECT id, ? FROM messages WHERE id = ?", [json(body), messageId]);

/** Where the server has a message, or undefined if this device knows no such place. */
export const sourceOf = async (db, messageId) => {
  const [source] = await db.all(
    `SELECT folders.accountId, path AS folder, uidValidity, uid
     FROM messages JOIN copies ON (folderId, uid) = (sourceFolderId, sourceUid) AND messageId = messages.id
     JOIN folders ON folders.id = folderId WHERE messages.id = ?`,
    [messageId],
  );
  return source;
};
