import { expandRange } from "imapflow/lib/tools.js";
import { ApiError } from "../../core/ApiError.js";
import { expectDone } from "./errors.js";
import { uidBatches } from "./uidBatches.js";

export const incompleteAnswer = () =>
  new ApiError("temporarily_refused", { detail: "The server's list of messages was incomplete" });

/** The ascending UIDs that match. A refused or unreadable search throws: it must never pass for an empty one. */
export const searchUids = async (client, query) => {
  const isCompact = client.capabilities.has("ESEARCH") && !client.messageLimit;
  try {
    const options = { uid: true, ...(isCompact ? { returnOptions: ["ALL"] } : { strict: true }) };
    const found = expectDone(client, await client.search(query, options));
    return isCompact ? expandRange(found.all).sort((a, b) => a - b) : found;
  } catch (error) {
    if (error.code !== "InvalidSearchResponse") throw error;
    // Some servers send no SEARCH line when nothing matches.
    if (error.details.problems.join() === "no answer") return [];
    throw incompleteAnswer();
  }
};

/** Those of the ascending `uids` that exist and are not flagged \Deleted. */
export const liveUids = async (client, uids) => {
  const live = new Set();
  for (const uid of uidBatches(client, uids)) {
    (await searchUids(client, { uid, deleted: false })).forEach((found) => live.add(found));
  }
  return uids.filter((uid) => live.has(uid));
};
