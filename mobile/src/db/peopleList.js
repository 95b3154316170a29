import { HAS_ATTACHMENTS, STARRED, UNREAD } from "./marks.js";
import { firstOfEach, PAGE_SIZE, START } from "./paging.js";
import { nameColumns, nameOf } from "./personNames.js";
import { rowCondition, scopeCondition, searchCondition } from "./scope.js";
import { json, LIST, readRows, rowsOf } from "./sql.js";

/** Walks the matching tallies from the newest down, keeping each person's latest. */
const latestByTally = async (db, matches, cursor) => {
  const rows = [];
  let from = cursor ?? START;
  for (let limit = 4 * PAGE_SIZE; ; limit *= 2) {
    const batch = await readRows(
      db,
      `personId, position, messageId, NOT EXISTS (
         SELECT 1 FROM tallies AS later WHERE later.personId = t.personId AND ${matches("later")}
           AND (later.position, later.messageId) > (t.position, t.messageId))`,
      `FROM (SELECT personId, position, messageId FROM tallies
             WHERE ${matches("tallies", { seek: true })} AND (position, personId) < (?, ?)
             ORDER BY position DESC, personId DESC LIMIT ${limit}) AS t`,
      [from.position, from.id],
    );
    for (const [key, position, messageId, isLatest] of batch) {
      if (isLatest && rows.length === PAGE_SIZE) return { rows, next: from };
      if (isLatest) rows.push({ key, messageId });
      from = { position, id: key };
    }
    if (batch.length < limit) return { rows, next: null };
  }
};

const latestBySearch = (db, matches, { sql, patterns }, cursor) =>
  firstOfEach(cursor, (from, seen, limit) =>
    db.all(
      `SELECT personId AS key, position, messageId FROM links AS l
       WHERE position <= ? AND ${sql} AND ${matches("l")} AND +personId NOT IN ${LIST}
       ORDER BY position DESC LIMIT ${limit}`,
      [from, ...patterns, json(seen)],
    ),
  );

const countOf = (mark) => `coalesce(sum(count * (marks & ${mark} > 0)), 0)`;

/** A page of People: each person with a matching message, by their latest one. */
export const listPeople = async (db, { scope = {}, filters, search, cursor }) => {
  const inScope = await scopeCondition(db, scope);
  const matches = rowCondition(inScope, filters);
  const searched = searchCondition(search);
  const page = await (searched
    ? latestBySearch(db, matches, searched, cursor)
    : latestByTally(db, matches, cursor));

  const rows = await db.all(
    `SELECT people.id AS personId, messages.id AS messageId, subject, snippet, date, ${nameColumns(inScope)},
       (SELECT json_array(sum(count), ${countOf(UNREAD)}, ${countOf(STARRED)}, ${countOf(HAS_ATTACHMENTS)})
        FROM tallies AS t WHERE t.personId = people.id AND ${matches("t")}) AS counts
     FROM ${rowsOf(["place", "personId", "messageId"])} AS page
     CROSS JOIN people ON people.id = page.personId
     CROSS JOIN messages ON messages.id = page.messageId
     ORDER BY place`,
    [json(page.rows.map(({ key, messageId }, place) => [place, key, messageId]))],
  );
  return {
    next: page.next,
    rows: rows.map((row) => {
      const [messages, unread, starred, withAttachments] = JSON.parse(row.counts);
      return {
        personId: row.personId,
        messageId: row.messageId,
        email: row.email,
        name: nameOf(row),
        messages,
        unread,
        starred: starred > 0,
        hasAttachments: withAttachments > 0,
        subject: row.subject,
        snippet: row.snippet ?? "",
        lastMessageAt: row.date,
      };
    }),
  };
};

export const countPeople = async (db, { scope = {} }) => {
  const matches = rowCondition(await scopeCondition(db, scope));
  const [counts] = await db.all(
    `SELECT count(*) AS people, coalesce(sum(unread), 0) AS unread
     FROM (SELECT ${countOf(UNREAD)} AS unread FROM tallies AS t WHERE ${matches("t")} GROUP BY personId)`,
    [],
  );
  return counts;
};
