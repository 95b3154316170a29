import pLimit from "p-limit";
import { sourcesNeedingDetails, storeDetails, uidsNeedingDetails } from "../db/details.js";
import { getFolder, isCurrent, listFolders } from "../db/folders.js";
import { createPace } from "./pace.js";
import { inLanes } from "./tasks.js";

// One of the backend's three connections stays free for what the user opens.
const LANES = 2;

const fetchDetails = async ({ store, call }, folder, uids, pace) => {
  const body = { folder: folder.path, uidValidity: folder.uidValidity, uids };
  const { details } = await pace.fetching(uids.length, () => call("/details", { body }));
  await store.writeLater(async (db) => {
    if (await isCurrent(db, folder))
      await pace.storing(uids.length, () => storeDetails(db, folder.id, details));
  });
};

const detailPace = ({ pageSizes }) => createPace({ first: pageSizes.first, most: pageSizes.details });

/** Fetches the snippets and attachment lists of messages that are on screen. */
export const syncDetailsOf = async (context, messageIds) => {
  const { store, accountId, notifier } = context;
  for (const [folderId, uids] of await store.read((db) => sourcesNeedingDetails(db, messageIds))) {
    const folder = await store.read((db) => getFolder(db, folderId));
    if (folder?.accountId !== accountId) continue;
    await fetchDetails(context, folder, uids, detailPace(context));
    notifier.now("Mail");
  }
};

/** One pass over all mail without details, newest first in each folder. What the server leaves out waits for the next. */
export const syncAllDetails = async (context, { shouldStop, guard }) => {
  const { store, accountId, notifier } = context;
  const folders = await store.read((db) => listFolders(db, accountId));
  const cursors = folders.map((folder) => ({ folder, beforeUid: Number.MAX_SAFE_INTEGER }));
  const pace = detailPace(context);
  const inTurn = pLimit(1);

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
      await guard(folder, () => fetchDetails(context, folder, uids, pace));
      notifier.soon("Mail");
    },
  );
};
