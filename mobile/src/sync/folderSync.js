import { addFolder, getFolder, listFolders, reconcileFolders, renumberFolder } from "../db/folders.js";
import { storeHeaders } from "../db/storeHeaders.js";
import { applyWindows } from "../db/windows.js";

const INBOX = { path: "INBOX", name: "Inbox", role: "inbox" };

/** On a new account, puts the inbox's newest mail on screen before anything else is asked. Returns whether it did. */
export const syncFirstPage = async ({ accountId, store, call, pageSizes }) => {
  if ((await store.read((db) => listFolders(db, accountId))).length) return false;
  const { uidValidity, messages } = await call("/sync", {
    query: { folder: INBOX.path, limit: pageSizes.first },
  });
  await store.write(async (db) => {
    const folder = await renumberFolder(db, (await addFolder(db, accountId, INBOX)).id, uidValidity);
    await storeHeaders(
      db,
      folder,
      messages.filter(({ deleted }) => !deleted),
    );
  });
  return true;
};

/** The account's folders on the server, the most important first. */
export const syncFolderList = async ({ accountId, store, call, notifier }) => {
  const { folders } = await call("/folders");
  if (await store.writeLater((db) => reconcileFolders(db, accountId, folders)))
    notifier.soon("Accounts", "Mail");
  return (await store.read((db) => listFolders(db, accountId))).filter(({ path }) => path !== null);
};

const recheckOf = ({ backlogFirst, backlogLast, touchedFirst, touchedLast }) => {
  const ends = [backlogFirst, backlogLast, touchedFirst, touchedLast].filter((uid) => uid !== null);
  return ends.length ? `${Math.min(...ends)}:${Math.max(...ends)}` : undefined;
};

/** Applies what changed in a folder, and returns its backlog: `{ folder, total, missing, unread, starred }`. */
export const syncFolderState = async ({ store, call, notifier }, known) => {
  const ask = ({ path, uidValidity, state, ...folder }) =>
    call("/sync", { query: { folder: path, uidValidity, state, recheck: recheckOf(folder), limit: 0 } });

  let answer = await ask(known);
  if (answer.reset) answer = await ask({ ...known, uidValidity: null, state: "" });
  const { uidValidity, total, windows = [], state } = answer;
  if (uidValidity === known.uidValidity && !windows.length && !state)
    return { folder: known, total, missing: [] };

  const backlog = await store.writeLater(async (db) => {
    if (uidValidity !== known.uidValidity) await renumberFolder(db, known.id, uidValidity);
    return {
      ...(await applyWindows(db, known.id, { windows, state })),
      folder: await getFolder(db, known.id),
      total,
    };
  });
  if (backlog.changed) notifier.soon("Mail");
  return backlog;
};
