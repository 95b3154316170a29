import { flagStates } from "../parse/flagStates.js";
import { messageFailure } from "./fetchEach.js";
import { fetchRows } from "./fetchRows.js";
import { openFolder } from "./openFolder.js";
import { incompleteAnswer, searchUids } from "./search.js";

// Reading this many rows costs about as much as two round trips.
const SMALL_FOLDER = 2000;

const searchFlags = async (client, total) => {
  const all = await searchUids(client, { deleted: false });
  const deleted = all.length < total ? await searchUids(client, { deleted: true }) : [];
  const unread = await searchUids(client, { seen: false });
  const starred = await searchUids(client, { flagged: true });
  return { all, unread, starred, count: all.length + deleted.length };
};

/** One command in place of three: quicker for a small folder, and under Yahoo's MESSAGELIMIT, which pages each. */
const scanFlags = async (client) => {
  const statesByUid = new Map();
  const keep = ({ uid, flags }) => uid && flags && statesByUid.set(uid, flagStates(flags));
  // imapflow's own fetch costs more, but it pages.
  if (client.messageLimit)
    for await (const row of client.fetch("1:*", { flags: true }, { uid: true })) keep(row);
  else await fetchRows(client, { set: "1:*" }, { names: ["FLAGS"], needs: "flags" }, keep);
  const uids = [...statesByUid.keys()].sort((a, b) => a - b);
  const where = (test) => uids.filter((uid) => test(statesByUid.get(uid)));
  return {
    all: where(({ deleted }) => !deleted),
    unread: where(({ read }) => !read),
    starred: where(({ starred }) => starred),
    count: uids.length,
  };
};

/** The second look is a search, which still works where one damaged message fails a FETCH. */
const look = async (client, total, isFirst) => {
  if (client.messageLimit) return scanFlags(client);
  if (!isFirst || total > SMALL_FOLDER) return searchFlags(client, total);
  let found = { count: -1 };
  await messageFailure(client, async () => (found = await scanFlags(client)));
  return found;
};

const NO_MAIL = { all: [], unread: [], starred: [] };

export const readFlags = (pool, { knownMark, ...place }) =>
  pool.run(place, async (client) => {
    // Mail that another client removes meanwhile also makes the count fall short, so look twice.
    for (let attempt = 1; attempt <= 2; attempt += 1) {
      const { uidValidity, total, mark } = await openFolder(client, place);
      if (mark && mark === knownMark) return { uidValidity, total, mark };
      if (total === 0) return { uidValidity, total, mark, flags: NO_MAIL };
      const { count, ...flags } = await look(client, total, attempt === 1);
      if (count >= Math.min(total, client.mailbox.exists)) return { uidValidity, total, mark, flags };
    }
    throw incompleteAnswer();
  });
