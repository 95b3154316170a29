import { canWriteTo } from "../mail/addresses.js";
import { HAS_ATTACHMENTS, ONLY_COPIED, STARRED, UNREAD } from "./marks.js";
import { firstOfEach, PAGE_SIZE, START } from "./paging.js";
import { nameColumns, nameOf } from "./personNames.js";
import { conversationCondition, scopeCondition, TALLIED_LINKS } from "./scope.js";
import { json, LIST } from "./sql.js";

/** Null once the person has no mail left anywhere. */
export const getPerson = async (db, { personId, scope = {} }) => {
  const [row] = await db.all(
    `SELECT ${nameColumns(await scopeCondition(db, scope))},
       (SELECT json_group_array(email) FROM people AS other
        WHERE other.contactName IS NOT NULL AND other.mergedInto = people.id) AS otherEmails
     FROM people WHERE id = ?`,
    [personId],
  );
  if (!row) return null;
  const emails = [row.email, ...JSON.parse(row.otherEmails)].filter(Boolean);
  return { personId, name: nameOf(row), email: row.email, emails, canWrite: canWriteTo(row.email) };
};

/** The conversations that a person takes part in, each shown by their latest message in it. */
export const listConversations = async (db, { personId, scope = {}, cursor }) => {
  const inScope = await scopeCondition(db, scope);
  const page = await firstOfEach(cursor, (from, seen, limit) =>
    db.all(
      `SELECT l.position, l.messageId, (SELECT conversationId FROM messages WHERE id = l.messageId) AS key
       FROM ${TALLIED_LINKS}
       WHERE t.personId = ? AND ${inScope("t")} AND l.position <= ? AND key NOT IN ${LIST}
       ORDER BY l.position DESC LIMIT ${limit}`,
      [personId, from, json(seen)],
    ),
  );
  const shown = await conversationCondition(db, scope);
  const rows = await db.all(
    `SELECT latest.conversationId, latest.id AS messageId, latest.subject, coalesce(latest.snippet, '') AS snippet,
       latest.date, count(*) AS messageCount, sum(m.marks & ${UNREAD}) AS unread,
       max(m.marks & ${STARRED}) AS starred, max(m.marks & ${HAS_ATTACHMENTS}) AS hasAttachments
     FROM messages AS latest CROSS JOIN messages AS m ON m.conversationId = latest.conversationId
     WHERE latest.id IN ${LIST} AND ${shown("m")}
     GROUP BY latest.id ORDER BY latest.position DESC`,
    [json(page.rows.map(({ messageId }) => messageId))],
  );
  return {
    next: page.next,
    rows: rows.map((row) => ({ ...row, starred: row.starred > 0, hasAttachments: row.hasAttachments > 0 })),
  };
};

/** The attachments of these messages, newest first. */
export const attachmentsOf = (db, messageIds) =>
  db.all(
    `SELECT messageId, partId, fileName, mimeType, sizeBytes, date, direction
     FROM attachments CROSS JOIN messages ON id = messageId
     WHERE messageId IN ${LIST} ORDER BY position DESC, messageId DESC, ordinal`,
    [json(messageIds)],
  );

/** Files that the person sent, and files that the user sent them, copies included. */
export const listAttachments = async (db, { personId, scope = {}, cursor }) => {
  const inScope = await scopeCondition(db, scope);
  const { position, id } = cursor ?? START;
  const links = await db.all(
    `SELECT l.position, l.messageId AS id FROM ${TALLIED_LINKS}
     WHERE t.personId = ? AND ${inScope("t")} AND t.marks & ${HAS_ATTACHMENTS} AND (l.position, l.messageId) < (?, ?)
       AND (NOT l.marks & ${ONLY_COPIED} OR (SELECT direction FROM messages WHERE id = l.messageId) = 'out')
     ORDER BY l.position DESC, l.messageId DESC LIMIT ${PAGE_SIZE + 1}`,
    [personId, position, id],
  );
  const page = links.slice(0, PAGE_SIZE);
  return {
    rows: await attachmentsOf(
      db,
      page.map((link) => link.id),
    ),
    next: links.length > PAGE_SIZE ? page[PAGE_SIZE - 1] : null,
  };
};
