import { normalizePath } from "imapflow/lib/tools.js";
import { ApiError } from "../../core/ApiError.js";
import { checkUidValidity } from "../parse/uidValidity.js";
import { refusalError } from "./errors.js";
import { listFolders } from "./listFolders.js";

const select = async (client, folder, writable) => {
  client.opened = undefined;
  // imapflow spends a LIST on every folder that it has not seen on this connection.
  const path = normalizePath(client, folder);
  if (!client.folders.has(path)) client.folders.set(path, { path });
  try {
    // Not mailboxOpen, whose check for a missing folder takes any refusal for one under an "INBOX." prefix.
    return await client.run("SELECT", folder, { readOnly: !writable });
  } catch (error) {
    if (!error.responseStatus || !client.refusal) throw error;
    const refused = refusalError(client.refusal);
    if ((await listFolders(client)).some((other) => other.path === path)) throw refused;
    throw new ApiError("folder_missing", refused.extra);
  }
};

/**
 * Gives `{ path, uidValidity, total, uidNext, mark }`. With CONDSTORE, `mark` changes whenever the folder does.
 *
 * The folder is opened afresh, since a kept selection may not show new mail (Courier), unless it already
 * covers `lastUid`, the highest UID that the caller needs.
 */
export const openFolder = async (client, { folder, uidValidity, lastUid = Infinity, writable = false }) => {
  const kept = client.mailbox && client.opened;
  if (kept?.path === folder && kept.uidValidity === uidValidity && lastUid < kept.uidNext && !writable)
    return kept;

  const {
    exists: total,
    uidNext,
    highestModseq,
    noModseq,
    ...mailbox
  } = await select(client, folder, writable);
  if (total === undefined)
    throw new ApiError("server_refused", { detail: "The server did not count the folder" });
  const hasModseq = client.enabled.has("CONDSTORE") && !noModseq && highestModseq > 0;
  client.opened = {
    path: folder,
    uidValidity: Number(BigInt.asUintN(53, mailbox.uidValidity ?? 0n)),
    total,
    // 163.com sends none.
    uidNext,
    mark: hasModseq ? `${highestModseq}-${total}-${uidNext}` : "",
  };
  checkUidValidity(uidValidity, client.opened.uidValidity);
  return client.opened;
};
