import { copiesToMove } from "../mail/triage.js";
import { loadContext } from "./context.js";
import { folderForRole } from "./folders.js";
import { loadMessages } from "./messages.js";
import { regroupMessages } from "./regroup.js";
import { rowCondition, scopeCondition, searchCondition, TALLIED_LINKS } from "./scope.js";
import { chunksOf, json, LIST, readRows, updateRows } from "./sql.js";

export const DELETED_FOR_GOOD = 0;

const FLAG_ACTIONS = {
  read: ["read", "wantRead", 1],
  unread: ["read", "wantRead", 0],
  star: ["starred", "wantStarred", 1],
  unstar: ["starred", "wantStarred", 0],
};
const ROLE_FOR_ACTION = { archive: "archive", delete: "trash" };

/**
 * A People row means the mail from that person. What the user sent them is included only when there is
 * nothing else, or to clear the row's star or unread count.
 */
const targetIds = async (db, { messageIds, personId, scope = {}, filters, search }, action) => {
  if (messageIds) return messageIds;
  const matches = rowCondition(await scopeCondition(db, scope), filters);
  const { sql = "1", patterns = [] } = searchCondition(search) ?? {};
  const rows = await readRows(
    db,
    "id, direction",
    `FROM ${TALLIED_LINKS} CROSS JOIN messages ON id = l.messageId WHERE t.personId = ? AND ${matches("t")} AND ${sql}`,
    [personId, ...patterns],
  );
  const received = rows.filter(([, direction]) => direction === "in");
  const clearsRow = action === "read" || action === "unstar";
  return (received.length && !clearsRow ? received : rows).map(([id]) => id);
};

const queueFlag = async (db, ids, [column, wanted, value]) => {
  const where = `messageId IN ${LIST} AND coalesce(${wanted}, ${column}) <> ${value}`;
  const changed = await readRows(db, "messageId", `FROM copies WHERE ${where}`, [json(ids)]);
  await db.run(`UPDATE copies SET ${wanted} = ${value} WHERE ${where}`, [json(ids)]);
  return [...new Set(changed.flat())];
};

/** Per action, the copies that it would move, each with its message's id. */
const planMoves = async (db, ids, scope, actions) => {
  const context = await loadContext(db);
  const plans = actions.map(() => []);
  for (const batch of chunksOf(ids, 2000)) {
    for (const { id, copies } of await loadMessages(db, context, batch)) {
      actions.forEach((action, index) => {
        for (const copy of copiesToMove(action, copies, scope)) plans[index].push({ ...copy, messageId: id });
      });
    }
  }
  return { context, plans };
};

const messagesOf = (copies) => [...new Set(copies.map(({ messageId }) => messageId))];

const queueMove = async (db, ids, scope, action, folderId) => {
  const { context, plans } = await planMoves(db, ids, scope, [action]);
  const targets = new Map();
  for (const accountId of new Set(plans[0].map(({ folder }) => folder.accountId))) {
    if (action === "destroy") targets.set(accountId, DELETED_FOR_GOOD);
    else if (action !== "move")
      targets.set(accountId, (await folderForRole(db, accountId, ROLE_FOR_ACTION[action])).id);
    else if (context.folders.get(folderId)?.accountId === accountId) targets.set(accountId, folderId);
  }
  const targetOf = (copy) => targets.get(copy.folder.accountId);
  const moves = plans[0].filter((copy) => targetOf(copy) !== undefined && targetOf(copy) !== copy.shownIn.id);
  const rows = moves.map((copy) => [copy.folder.id, copy.uid, targetOf(copy)]);
  await updateRows(db, "copies", ["folderId", "uid"], ["wantFolderId"], rows);
  return messagesOf(moves);
};

/** Queues a change and shows it at once. Returns how many messages it changed. */
export const applyTriage = async (db, target, action, folderId) => {
  const ids = await targetIds(db, target, action);
  const changed = FLAG_ACTIONS[action]
    ? await queueFlag(db, ids, FLAG_ACTIONS[action])
    : await queueMove(db, ids, target.scope ?? {}, action, folderId);
  await regroupMessages(db, changed);
  return changed.length;
};

/** What Delete would do: it is permanent only if all of the mail is in Trash already. */
export const planDelete = async (db, target) => {
  const ids = await targetIds(db, target, "delete");
  const { plans } = await planMoves(db, ids, target.scope ?? {}, ["delete", "destroy"]);
  const [toTrash, inTrash] = plans.map((copies) => messagesOf(copies).length);
  return { count: toTrash || inTrash, permanent: !toTrash && inTrash > 0 };
};
