import { directionOf } from "../mail/grouping.js";
import { leadingCopies, positionOf, shownCopies, sourceCopy } from "../mail/placement.js";
import { loadContext } from "./context.js";
import { linkMessages, unlinkMessages } from "./links.js";
import { HAS_ATTACHMENTS, STARRED, UNREAD } from "./marks.js";
import { loadMessages } from "./messages.js";
import { forgetUnusedPeople } from "./people.js";
import { placementsFor } from "./placements.js";
import { chunksOf, json, LIST, readRows, updateRows } from "./sql.js";
import { unthreadMessages } from "./threads.js";

const BATCH = 2000;

export const PLACED_COLUMNS = [
  "position",
  "placementId",
  "marks",
  "direction",
  "sourceFolderId",
  "sourceUid",
  "needsDetails",
];

/** Sets `PLACED_COLUMNS` on each message from its `copies`. */
export const placeMessages = async (db, context, messages) => {
  const folderLists = messages.map((message) => {
    const shown = shownCopies(message.copies);
    const leading = leadingCopies(shown);
    const source = sourceCopy(message.copies);
    message.marks =
      (message.marks & HAS_ATTACHMENTS) |
      (leading.some(({ read }) => !read) ? UNREAD : 0) |
      (leading.some(({ starred }) => starred) ? STARRED : 0);
    message.direction = directionOf(
      message.envelope,
      message.copies,
      context.ownAddresses(message.accountId),
    );
    message.position = positionOf(message.date, source);
    // Copies can differ in structure, as when a list adds a footer, so part ids hold for one copy only.
    if (source.folder.id !== message.sourceFolderId || source.uid !== message.sourceUid)
      message.needsDetails = 1;
    message.sourceFolderId = source.folder.id;
    message.sourceUid = source.uid;
    return json([...new Set(shown.map(({ shownIn }) => shownIn.id))].sort((a, b) => a - b));
  });
  const placements = await placementsFor(db, [...new Set(folderLists)]);
  messages.forEach((message, index) => (message.placementId = placements.get(folderLists[index])));
};

/** Brings stored messages in line with their copies, folders and people. One with no copy left is deleted. */
export const regroupMessages = async (db, ids) => {
  if (!ids.length) return;
  const context = await loadContext(db);
  for (const batch of chunksOf(ids, BATCH)) {
    const messages = await loadMessages(db, context, batch);
    const formerPeople = await unlinkMessages(db, messages);

    const kept = messages.filter(({ copies }) => copies.length);
    await placeMessages(db, context, kept);
    const rows = kept.map((message) => [message.id, ...PLACED_COLUMNS.map((column) => message[column])]);
    await updateRows(db, "messages", ["id"], PLACED_COLUMNS, rows);
    await linkMessages(db, context, kept);

    const gone = messages.filter(({ copies }) => !copies.length);
    if (gone.length) {
      await db.run(`DELETE FROM messages WHERE id IN ${LIST}`, [json(gone.map(({ id }) => id))]);
      await unthreadMessages(db, gone);
      await forgetUnusedPeople(db, formerPeople);
    }
    await db.run(`DELETE FROM staleMessages WHERE messageId IN ${LIST}`, [json(batch)]);
  }
};

/** Puts off regrouping the messages that match a condition, for changes too big for one transaction. */
export const markStale = (db, where, params) =>
  db.run(`INSERT OR IGNORE INTO staleMessages SELECT id, accountId FROM messages WHERE ${where}`, params);

/** Regroups one batch of the account's stale messages, and of removed accounts'. Returns whether there was any. */
export const regroupStale = async (db, accountId) => {
  const rows = await readRows(
    db,
    "messageId",
    `FROM (SELECT messageId FROM staleMessages
           WHERE accountId = ? OR accountId NOT IN (SELECT id FROM accounts) LIMIT ${BATCH})`,
    [accountId],
  );
  await regroupMessages(db, rows.flat());
  return rows.length > 0;
};
