import { sourcesNeedingDetails, storeDetails, uidsNeedingDetails } from "../db/details.js";
import { getFolder, isCurrent, listFolders } from "../db/folders.js";
import { createPace, createTurns, inLanes } from "./tasks.js";

// One of the backend's three connections stays free for what the user opens.
const LANES = 2;

const fetchDetails = async ({ store, call }, folder, uids) => {
  const { details } = await call("/details", {
    body: { folder: folder.path, uidValidity: folder.uidValidity, uids },
  });
  await store.writeLater(async (db) => (await isCurrent(db, folder)) && storeDetails(db, folder.id, details));
};

/** Fetches the snippets and attachment lists of messages that are on screen. */
export const syncDetailsOf = async (context, messageIds) => {
  const { store, accountId, notifier } = context;
  for (const [folderId, uids] of await store.read((db) => sourcesNeedingDetails(db, messageIds))) {
    const folder = await store.read((db) => getFolder(db, folderId));
    if (folder?.accountId !== accountId) continue;
    await fetchDetails(context, folder, uids);
    notifier.now("Mail");
  }
};

/** One pass over all mail without details, newest first in each folder. What the server leaves out waits for the next. */
export const syncAllDetails = async (context, { shouldStop, guard }) => {
  const { store, accountId, notifier, pageSizes } = context;
  const folders = await store.read((db) => listFolders(db, accountId));
  const cursors = folders.map((folder) => ({ folder, beforeUid: Number.MAX_SAFE_INTEGER }));
  const pace = createPace({ first: pageSizes.first, most: pageSizes.details });
  const inTurn = createTurns();

  const next = async () => {
    while (cursors.length && !shouldStop()) {
      const { folder, beforeUid } = cursors.shift();
      const uids = await store.read((db) => uidsNeedingDetails(db, folder.id, beforeUid, pace.size()));
      if (!uids.length) continue;
      cursors.push({ folder, beforeUid: uids[0] });
      return { folder, uids };
    }
    return null;
  };

  await inLanes(
    LANES,
    () => inTurn(next),
    async ({ folder, uids }) => {
      await guard(folder, () => pace.time(uids.length, () => fetchDetails(context, folder, uids)));
      notifier.soon("Mail");
    },
  );
};
