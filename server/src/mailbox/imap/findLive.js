import { openFolder } from "./openFolder.js";
import { liveUids } from "./search.js";

/** Those of the ascending `uids` that the folder holds right now. */
export const findLive = (pool, { uids, ...place }) =>
  pool.run(place, async (client) => {
    await openFolder(client, place);
    return liveUids(client, uids);
  });
