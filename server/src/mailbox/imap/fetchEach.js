import { blamesMessage, commandError } from "./errors.js";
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
 * until only the message at fault is left; that one is tried with `lighter`, and then left out.
 *
 * `request` is `{ fetch(client, set, onRow), lighter? }`, where `lighter` is a function like `fetch`.
 */
export const fetchEach = async (pool, place, uids, request, onRow) => {
  const missing = new Set(uids);
  // Rows that nobody asked for, such as another client's flag change, come in between.
  const accept = (row) => missing.delete(row.uid) && onRow(row);
  const inFolder = (work) =>
    pool.run(place, async (client) => {
      await openFolder(client, { ...place, lastUid: uids.at(-1) });
      return work(client);
    });
  const attempt = (batch, fetch) =>
    inFolder((client) =>
      messageFailure(client, async () => {
        for (const set of uidBatches(client, batch)) await fetch(client, set, accept);
      }),
    );

  let failures = 0;
  const fetchApart = async (batch) => {
    const failure = batch.length > 0 && (await attempt(batch, request.fetch));
    const rest = failure ? batch.filter((uid) => missing.has(uid)) : [];
    if (batch.length === 1 && rest.length === 1) {
      if (request.lighter) await attempt(rest, request.lighter);
      if (missing.size === uids.length && ++failures > MAX_FAILURES) throw failure;
    } else if (rest.length > 0) {
      // Servers answer in order, so after some rows the first one missing is the likely cause.
      const cut = rest.length < batch.length ? 1 : rest.length >> 1;
      await fetchApart(rest.slice(cut));
      await fetchApart(rest.slice(0, cut));
    }
  };

  if (uids.length === 0 || !(await attempt(uids, request.fetch))) return;
  await fetchApart(await inFolder((client) => liveUids(client, [...missing])));
};

/** A `fetch` for fetchEach from an imapflow query. `isAnswer(row)` tells its rows from unsolicited ones. */
export const fetching =
  (query, isAnswer) =>
  async (client, set, onRow, { uid = true } = {}) => {
    for await (const row of client.fetch(set, query, { uid })) if (row.uid && isAnswer(row)) onRow(row);
  };
