import { joinThreads, SUBJECT_WINDOW_MS, threadKeys } from "../mail/threading.js";
import { readMessages } from "./messages.js";
import { deleteRows, insertRows, json, LIST, readRows, rowsOf, updateRows } from "./sql.js";

const entriesOf = (messages) =>
  messages.flatMap((message) =>
    threadKeys(message).map(({ key, kind, date }) => ({ key, kind, date, node: message.id })),
  );

/** Stored keys that the new ones could join, each naming its conversation as the node. */
const neighboursOf = async (db, entries) => {
  const spans = new Map();
  for (const { key, date } of entries) {
    const span = spans.get(key);
    if (span) [span[1], span[2]] = [Math.min(span[1], date), Math.max(span[2], date)];
    else spans.set(key, [key, date, date]);
  }
  const rows = await readRows(
    db,
    "key, kind, date, conversationId",
    `FROM (SELECT DISTINCT stored.key, kind, stored.date, conversationId
           FROM ${rowsOf(["key", "first", "last"])} AS span
           CROSS JOIN threadKeys AS stored ON stored.key = span.key
             AND stored.date BETWEEN first - ${SUBJECT_WINDOW_MS} AND last + ${SUBJECT_WINDOW_MS}
           CROSS JOIN messages ON messages.id = messageId)`,
    [json([...spans.values()])],
  );
  return rows.map(([key, kind, date, node]) => ({ key, kind, date, node }));
};

/** Sets `conversationId` on messages about to be stored, and merges the conversations that they bridge. */
export const threadNewMessages = async (db, messages) => {
  const entries = entriesOf(messages);
  const neighbours = await neighboursOf(db, entries);
  const rootOf = joinThreads([...entries, ...neighbours]);
  for (const message of messages) message.conversationId = rootOf(message.id);

  const merged = [...new Set(neighbours.map(({ node }) => node))].filter((id) => rootOf(id) !== id);
  if (merged.length) {
    await db.run(
      `UPDATE messages SET conversationId = merge.new FROM ${rowsOf(["old", "new"])} AS merge
       WHERE conversationId = merge.old`,
      [json(merged.map((id) => [id, rootOf(id)]))],
    );
  }
  const rows = entries.map(({ key, date, node, kind }) => [key, date, node, kind]);
  await insertRows(db, "threadKeys", ["key", "date", "messageId", "kind"], rows);
};

/** For messages just deleted: what only they held together comes apart, as if they had never arrived. */
export const unthreadMessages = async (db, removed) => {
  const keys = entriesOf(removed).map(({ key, date, node }) => [key, date, node]);
  await deleteRows(db, "threadKeys", ["key", "date", "messageId"], keys);

  const conversationIds = [...new Set(removed.map(({ conversationId }) => conversationId))];
  const rest = await readMessages(db, `conversationId IN ${LIST}`, [json(conversationIds)]);
  const rootOf = joinThreads(entriesOf(rest));
  const moved = rest.filter(({ id, conversationId }) => rootOf(id) !== conversationId);
  await updateRows(
    db,
    "messages",
    ["id"],
    ["conversationId"],
    moved.map(({ id }) => [id, rootOf(id)]),
  );
};
