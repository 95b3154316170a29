import { SIDE_ROLES } from "../mail/placement.js";
import { searchTerms } from "../mail/text.js";
import { EVERY_MARKS, HAS_ATTACHMENTS, ONLY_COPIED, STARRED, UNREAD } from "./marks.js";
import { json, LIST, readRows } from "./sql.js";

const CONTACTS = "(SELECT id FROM people INDEXED BY peopleInAddressBook WHERE contactName IS NOT NULL)";

const folderCondition = ({ accountId, folderId, inboxes }) => {
  if (folderId) return ["folders.id = ?", [folderId]];
  if (inboxes) return ["role = 'inbox'", []];
  const main = [`role NOT IN ${LIST}`, [json(SIDE_ROLES)]];
  return accountId ? [`${main[0]} AND accountId = ?`, [...main[1], accountId]] : main;
};

const placementIds = async (db, scope) => {
  const [where, params] = folderCondition(scope);
  const rows = await readRows(
    db,
    "id",
    `FROM (SELECT DISTINCT placements.id FROM placements, json_each(folderIds) AS listed
           CROSS JOIN folders ON folders.id = listed.value WHERE ${where})`,
    params,
  );
  return rows.flat();
};

// The plus keeps SQLite from seeking once for every listed value, where reading on is cheaper.
const oneOf = (column, values, seek) => `${seek ? "" : "+"}${column} IN (${values.join(", ")})`;

/** A function from a table's alias to the SQL that keeps its rows in any of the scopes. The ids are the database's own integers. */
export const scopeCondition = async (db, ...scopes) => {
  const ids = new Set();
  for (const scope of scopes) for (const id of await placementIds(db, scope)) ids.add(id);
  return (table, { seek } = {}) => oneOf(`${table}.placementId`, [...ids], seek);
};

/** A conversation opened from one folder still shows the rest of itself, such as the user's replies. */
export const conversationCondition = (db, scope) => scopeCondition(db, scope, { accountId: scope.accountId });

/** Keeps the links or tallies that make a People row. Every filter must hold for one and the same message. */
export const rowCondition = (inScope, filters = {}) => {
  const wanted =
    (filters.unread ? UNREAD : 0) |
    (filters.starred ? STARRED : 0) |
    (filters.attachments ? HAS_ATTACHMENTS : 0);
  const allowed = EVERY_MARKS.filter((marks) => (marks & (wanted | ONLY_COPIED)) === wanted);
  return (table, { seek } = {}) =>
    filters.addressBook
      ? `${oneOf(`${table}.marks`, allowed)} AND ${inScope(table)} AND ${seek ? "" : "+"}${table}.personId IN ${CONTACTS}`
      : `${oneOf(`${table}.marks`, allowed, seek)} AND ${inScope(table, { seek })}`;
};

/** Keeps the links that hold every word searched for, or null with nothing to search. */
export const searchCondition = (search) => {
  const patterns = searchTerms(search).map((term) => `*${term.replace(/[*?[]/g, "[$&]")}*`);
  return patterns.length ? { sql: patterns.map(() => "searchText GLOB ?").join(" AND "), patterns } : null;
};

/** Joins tallies, as `t`, to the links that they sum up, as `l`. SQLite reads only the newest few of each for an ORDER BY with LIMIT. */
export const TALLIED_LINKS = `tallies AS t CROSS JOIN links AS l INDEXED BY linksByPerson
  ON l.personId = t.personId AND l.placementId = t.placementId AND l.marks = t.marks`;
