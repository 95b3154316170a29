import { json, LIST, readRows } from "./sql.js";

const COLUMNS = [
  "id",
  "accountId",
  "conversationId",
  "date",
  "subject",
  "snippet",
  "position",
  "marks",
  "direction",
  "sourceFolderId",
  "sourceUid",
  "needsDetails",
];

/** Whole messages, by a condition on the `messages` table. */
export const readMessages = async (db, where, params) => {
  const rows = await readRows(
    db,
    `${COLUMNS.join(", ")}, json(envelope)`,
    `FROM messages WHERE ${where}`,
    params,
  );
  return rows.map((row) => {
    const message = { envelope: row[COLUMNS.length] };
    COLUMNS.forEach((column, index) => (message[column] = row[index]));
    return message;
  });
};

/** Gives each message its `copies`, with queued changes laid over the server's word. */
export const withCopies = async (db, context, messages) => {
  const byId = new Map(messages.map((message) => [message.id, { ...message, copies: [] }]));
  const rows = await readRows(
    db,
    `messageId, folderId, uid, coalesce(wantFolderId, movedTo, folderId),
     coalesce(wantRead, read), coalesce(wantStarred, starred), movedTo IS NOT NULL`,
    `FROM copies WHERE messageId IN ${LIST}`,
    [json([...byId.keys()])],
  );
  for (const [messageId, folderId, uid, shownId, read, starred, moved] of rows) {
    const [folder, shownIn] = [context.folders.get(folderId), context.folders.get(shownId)];
    byId.get(messageId).copies.push({ folder, uid, shownIn, read, starred, moved });
  }
  return [...byId.values()];
};

export const loadMessages = async (db, context, ids) =>
  withCopies(db, context, await readMessages(db, `id IN ${LIST}`, [json(ids)]));
