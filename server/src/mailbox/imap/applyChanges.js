import { ApiError } from "../../core/ApiError.js";
import { FLAG_ACTIONS } from "../parse/flagActions.js";
import { checkUidValidity } from "../parse/uidValidity.js";
import { commandError, expectDone } from "./errors.js";
import { ensureFolder, listFolders } from "./listFolders.js";
import { deleteMessages, moveMessages } from "./moveMessages.js";
import { openFolder } from "./openFolder.js";
import { liveUids } from "./search.js";
import { uidBatches } from "./uidBatches.js";

// The server's last word on one change. Any other error fails the call, which the device repeats later.
const VERDICTS = new Set(["server_refused", "folder_missing", "folder_renumbered"]);

const storeFlag = async (client, uids, { flag, isSet }) => {
  const method = isSet ? "messageFlagsAdd" : "messageFlagsRemove";
  for (const set of uidBatches(client, uids)) {
    expectDone(client, await client[method](set, [flag], { uid: true, silent: true }));
  }
};

const applyChange = async (client, folders, { folder, action, target }, uids) => {
  if (FLAG_ACTIONS[action]) return storeFlag(client, uids, FLAG_ACTIONS[action]);

  const at = (path) => folders.find((other) => other.path === path);
  const withRole = async (role) => at(await ensureFolder(client, folders, role));
  const source = at(folder);
  if (action === "delete") {
    if (uids.length > 0) await deleteMessages(client, { uids, source, findTrash: () => withRole("trash") });
    return undefined;
  }
  const destination = target.role ? await withRole(target.role) : at(target.path);
  if (!destination) throw new ApiError("folder_missing");
  if (destination !== source) await moveMessages(client, { uids, source, target: destination });
  return { path: destination.path };
};

export const applyChanges = (pool, { changes, signal }) =>
  pool.run({ folder: changes[0]?.folder, signal }, async (client, lease) => {
    const folders = changes.every(({ action }) => FLAG_ACTIONS[action]) ? [] : await listFolders(client);
    const results = [];
    let opened;
    for (const change of changes) {
      try {
        if (opened?.path === change.folder && opened === client.opened) {
          checkUidValidity(change.uidValidity, opened.uidValidity);
        } else opened = await openFolder(client, { ...change, writable: true });
        // What is gone or flagged \Deleted was dealt with before, so that a repeat copies nothing twice.
        const uids = await liveUids(client, change.uids);
        lease.hasWritten = true;
        results.push({ ok: true, ...(await applyChange(client, folders, change, uids)) });
      } catch (cause) {
        const error = commandError(cause, client);
        if (!VERDICTS.has(error.code)) throw error;
        results.push({ ok: false, error: error.toJSON() });
      }
    }
    return results;
  });
