import { canUseFlag, hasCapability } from "imapflow/lib/tools.js";
import { ApiError } from "../../core/ApiError.js";
import { expectDone, refusalError } from "./errors.js";
import { openFolder } from "./openFolder.js";
import { uidBatches } from "./uidBatches.js";

const BY_UID = Object.freeze({ uid: true, silent: true });

const expectRemovable = ({ mailbox }) => {
  if (mailbox.readOnly || !canUseFlag(mailbox, "\\Deleted")) {
    throw refusalError({ detail: "Mail cannot be removed from this folder" });
  }
};

/** Without UIDPLUS, EXPUNGE would also destroy what other clients flagged, so the mail is only flagged and hidden. */
const remove = async (client, set) => {
  if (hasCapability(client, "UIDPLUS")) expectDone(client, await client.messageDelete(set, { ...BY_UID }));
  else expectDone(client, await client.messageFlagsAdd(set, ["\\Deleted"], { ...BY_UID }));
};

const expectFiled = (client, result) => {
  if (client.refusal?.code === "TRYCREATE")
    throw new ApiError("folder_missing", { detail: client.refusal.detail });
  return expectDone(client, result);
};

const isDiscarded = (folder) => folder?.role === "trash" || folder?.role === "spam";

/** Moves `uids` out of the open folder, and gives their new UIDs where the server tells them. */
export const moveMessages = async (client, { uids, source, target }) => {
  // All Mail keeps every message that is not discarded, so moving out of it only adds a label.
  const onlyCopy = source?.holdsAll && !isDiscarded(target) && client.isGmail;
  const canMove = hasCapability(client, "MOVE") && !onlyCopy;
  // imapflow's own fallback for MOVE ends in a plain EXPUNGE, and hides which step failed.
  if (!canMove && !onlyCopy) expectRemovable(client);

  const newUids = [];
  for (const set of uidBatches(client, uids)) {
    const result = await client[canMove ? "messageMove" : "messageCopy"](set, target.path, { ...BY_UID });
    expectFiled(client, result).uidMap?.forEach((uid) => newUids.push(uid));
    if (!canMove && !onlyCopy) await remove(client, set);
  }
  return newUids.sort((a, b) => a - b);
};

/** Deletes `uids` of the open folder for good. `findTrash()` gives the account's Trash. */
export const deleteMessages = async (client, { uids, source, findTrash }) => {
  let doomed = uids;
  // Gmail destroys mail only in Trash and Spam. Anywhere else an expunge just takes the label off.
  if (client.isGmail && !isDiscarded(source)) {
    const target = await findTrash();
    doomed = await moveMessages(client, { uids, source, target });
    await openFolder(client, { folder: target.path, writable: true });
  }
  expectRemovable(client);
  for (const set of uidBatches(client, doomed)) await remove(client, set);
};
