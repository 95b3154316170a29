import { ApiError } from "../../core/ApiError.js";
import { blamesMessage, commandError } from "./errors.js";
import { fetchRows } from "./fetchRows.js";
import { openFolder } from "./openFolder.js";
import { liveUids } from "./search.js";
import { uidBatches } from "./uidBatches.js";

// With this many failing in a row and none delivered, the server is at fault and not the messages.
const MAX_FAILURES = 8;

/** Runs `fetch()`, and gives the error, rather than throwing it, if one message may be its cause. */
export const messageFailure = async (client, fetch) => {
  try {
    await fetch();
    return undefined;
  } catch (error) {
    if (!blamesMessage(error, client)) throw error;
    return commandError(error, client);
  }
};

/**
 * Calls `onRow` once for each of the ascending `uids` that the server can deliver. A failing batch is split
 * until only the message at fault is left; that one is tried with the `lighter` query, and then left out.
 * `hasDelivered` says that the server has just delivered other messages of this folder.
 */
export const fetchEach = async (pool, { hasDelivered, ...place }, uids, [query, lighter], onRow) => {
  const missing = new Set(uids);
  const accept = (row) => missing.delete(row.uid) && onRow(row);
  const inFolder = (work) =>
    pool.run(place, async (client) => {
      await openFolder(client, { ...place, lastUid: uids.at(-1) });
      return work(client);
    });
  const attempt = (batch, asked) =>
    inFolder((client) =>
      messageFailure(client, async () => {
        for (const set of uidBatches(client, batch)) await fetchRows(client, { set }, asked, accept);
      }),
    );

  let failures = 0;
  const fetchApart = async (batch) => {
    const failure = batch.length > 0 && (await attempt(batch, query));
    const rest = failure ? batch.filter((uid) => missing.has(uid)) : [];
    if (batch.length === 1 && rest.length === 1) {
      if (lighter) await attempt(rest, lighter);
      const isHopeless = !hasDelivered && missing.size === uids.length && ++failures > MAX_FAILURES;
      if (isHopeless) throw new ApiError("server_refused", failure.extra);
    } else if (rest.length > 0) {
      // Servers answer in order, so after some rows the first one missing is the likely cause.
      const cut = rest.length < batch.length ? 1 : rest.length >> 1;
      await fetchApart(rest.slice(cut));
      await fetchApart(rest.slice(0, cut));
    }
  };

  if (uids.length === 0 || !(await attempt(uids, query))) return;
  await fetchApart(await inFolder((client) => liveUids(client, [...missing])));
};
