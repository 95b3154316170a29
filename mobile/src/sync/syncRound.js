import { movedCopies, retireMovedCopies } from "../db/changeQueue.js";
import { regroupStale } from "../db/regroup.js";
import { syncFirstPage, syncFolderList, syncFolderState } from "./folderSync.js";
import { syncHeaders } from "./headerSync.js";
import { inLanes } from "./tasks.js";

const LANES = 6;
const ONE_FOLDER_ERRORS = ["folder_missing", "folder_renumbered", "server_refused", "too_large"];

/** Runs a folder's work so that the server's refusal of that folder is noted and stops no other. */
export const createFolderGuard = () => {
  const failures = new Map();
  const guard = (folder, work) =>
    work().catch((error) => {
      if (!ONE_FOLDER_ERRORS.includes(error.code)) throw error;
      failures.set(folder.id, { folder, error });
    });
  return { guard, failures };
};

export const regroupAllStale = async ({ store, notifier }, accountId) => {
  let any = false;
  while (await store.writeLater((db) => regroupStale(db, accountId))) {
    any = true;
    notifier.soon("Mail");
  }
  return any;
};

/**
 * Brings an account's headers and flags up to date, and returns the folders that failed.
 * `inTurn` keeps replays away while the server's state is read and applied, so that neither undoes the other.
 */
export const runSyncRound = async (context, { inTurn, replay, isSuperseded, onProgress }) => {
  const { accountId, store, notifier } = context;
  const { guard, failures } = createFolderGuard();
  const backlogs = [];

  const moved = await inTurn(async () => {
    if (await syncFirstPage(context)) notifier.now("Mail");
    await replay();
    const movedSoFar = await store.read((db) => movedCopies(db, accountId));
    const folders = await syncFolderList(context);
    const waiting = [...folders.entries()];
    await inLanes(
      LANES,
      () => waiting.shift(),
      async ([index, folder]) =>
        (backlogs[index] = await guard(folder, () => syncFolderState(context, folder))),
    );
    return movedSoFar;
  });

  const found = backlogs.filter(Boolean);
  const total = found.reduce((sum, backlog) => sum + backlog.total, 0);
  let left = found.reduce((sum, backlog) => sum + backlog.missing.length, 0);
  onProgress({ total, left });
  await syncHeaders(context, found, {
    guard,
    shouldStop: isSuperseded,
    onStored: (count) => {
      left -= count;
      onProgress({ total, left });
      notifier.soon("Mail");
    },
  });
  if (isSuperseded()) return { failures: [], handedOn: false };

  const arrived = moved.filter(([, , movedTo]) => !failures.has(movedTo));
  const handedOn = arrived.length > 0 && (await store.writeLater((db) => retireMovedCopies(db, arrived)));
  if (arrived.length) notifier.soon("Mail");
  await regroupAllStale(context, accountId);
  return { failures: [...failures.values()], handedOn };
};
