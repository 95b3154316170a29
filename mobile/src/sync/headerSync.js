import { setBacklog } from "../db/folders.js";
import { storeHeaders } from "../db/storeHeaders.js";
import { SIDE_ROLES } from "../mail/placement.js";
import { MailError } from "./errors.js";
import { createPace } from "./pace.js";
import { inLanes } from "./tasks.js";

const LANES = 3;

/**
 * Takes the newest missing UIDs that one range can fetch: the server sends everything between the bounds,
 * so the range may hold at most `size` messages, stored or not.
 */
const takePage = (backlog, size) => {
  const { missing, ranks } = backlog;
  const end = backlog.left;
  let start = end - 1;
  while (start > 0 && ranks[end - 1] - ranks[start - 1] < size) start -= 1;
  backlog.left = start;
  backlog.pages += 1;
  return missing.slice(start, end);
};

/** Folders take turns, so that each one's newest mail comes before anyone's oldest. Spam and Trash wait. */
const nextBacklog = (backlogs) => {
  const order = ({ folder, pages }) => pages + (SIDE_ROLES.includes(folder.role) && pages ? 1e9 : 0);
  return backlogs.reduce(
    (best, backlog) => (backlog.left && (!best || order(backlog) < order(best)) ? backlog : best),
    null,
  );
};

/**
 * Fetches the headers that the folders lack, storing one page while the next ones are on their way. The stored
 * copies are the cursor: whatever is cut off or left out is missing again at the next sync.
 */
export const syncHeaders = async ({ store, call, pageSizes }, found, { shouldStop, guard, onStored }) => {
  const backlogs = found
    .filter(({ missing }) => missing.length)
    .map((backlog) => ({
      ...backlog,
      left: backlog.missing.length,
      pages: 0,
      unfetched: new Set(backlog.missing),
    }));
  const pace = createPace({ first: pageSizes.first, most: pageSizes.headers });

  const next = () => {
    const backlog = !shouldStop() && nextBacklog(backlogs);
    return backlog && { backlog, uids: takePage(backlog, pace.size()) };
  };

  const fetchPage = async ({ folder, unread, starred, unfetched }, uids) => {
    const query = {
      folder: folder.path,
      uidValidity: folder.uidValidity,
      sinceUid: uids[0] - 1,
      beforeUid: uids[uids.length - 1] + 1,
      limit: pageSizes.limit,
    };
    const { reset, messages } = await pace.fetching(uids.length, () => call("/sync", { query }));
    if (reset) throw new MailError("folder_renumbered");
    const wanted = new Set(uids);
    const headers = messages.filter(({ uid }) => wanted.delete(uid));
    for (const header of headers)
      Object.assign(header, { read: !unread.has(header.uid), starred: starred.has(header.uid) });
    await store.writeLater((db) => pace.storing(uids.length, () => storeHeaders(db, folder, headers)));
    for (const { uid } of headers) unfetched.delete(uid);
    onStored(uids.length);
  };

  await inLanes(LANES, next, async ({ backlog, uids }) => {
    if (!(await guard(backlog.folder, () => fetchPage(backlog, uids).then(() => true)))) backlog.left = 0;
  });
  if (!backlogs.length) return;
  await store.writeLater(async (db) => {
    for (const { folder, unfetched } of backlogs) await setBacklog(db, folder.id, [...unfetched]);
  });
};
