import { queuedChanges, settleChange } from "../db/changeQueue.js";

const FLAG_ACTIONS = { wantRead: ["unread", "read"], wantStarred: ["unstar", "star"] };

const actionOf = ({ wanted, value, target }) => {
  if (FLAG_ACTIONS[wanted]) return { action: FLAG_ACTIONS[wanted][value] };
  if (!target) return { action: "delete" };
  return { action: "move", target: target.path === null ? { role: target.role } : { path: target.path } };
};

/** Sends the queued changes. Returns whether any mail was moved, and the first refusal. */
export const replayChanges = async ({ accountId, store, call, notifier }) => {
  const outcome = { moved: false, refusal: null };
  for (const change of await store.read((db) => queuedChanges(db, accountId))) {
    const { folder, uids, target } = change;
    let result = { ok: true };
    if (target?.id !== folder.id) {
      const changes = [{ folder: folder.path, uidValidity: folder.uidValidity, uids, ...actionOf(change) }];
      [result] = (await call("/flags", { body: { changes } })).results;
    }
    await store.write((db) => settleChange(db, change, result));
    outcome.moved ||= Boolean(target) && result.ok;
    if (result.ok) continue;
    outcome.refusal ??= result.error;
    notifier.now("Mail");
  }
  return outcome;
};
