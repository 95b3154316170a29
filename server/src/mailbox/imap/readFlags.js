import { openFolder } from "./openFolder.js";
import { incompleteAnswer, searchUids } from "./search.js";

const searchFlags = async (client, total) => {
  const all = await searchUids(client, { deleted: false });
  const deleted = all.length < total ? await searchUids(client, { deleted: true }) : [];
  const unread = await searchUids(client, { seen: false });
  const starred = await searchUids(client, { flagged: true });
  return { all, unread, starred, count: all.length + deleted.length };
};

/** Under Yahoo's MESSAGELIMIT every command is paged, so one pass over the flags beats three searches. */
const scanFlags = async (client) => {
  const flagsByUid = new Map();
  for await (const { uid, flags } of client.fetch("1:*", { flags: true }, { uid: true })) {
    if (uid && flags) flagsByUid.set(uid, flags);
  }
  const uids = [...flagsByUid.keys()].sort((a, b) => a - b);
  const where = (flag, isSet) => uids.filter((uid) => flagsByUid.get(uid).has(flag) === isSet);
  const count = uids.length;
  return {
    all: where("\\Deleted", false),
    unread: where("\\Seen", false),
    starred: where("\\Flagged", true),
    count,
  };
};

const NO_MAIL = { all: [], unread: [], starred: [] };

export const readFlags = (pool, { knownMark, ...place }) =>
  pool.run(place, async (client) => {
    // Mail that another client removes meanwhile also makes the count fall short, so look twice.
    for (let attempt = 1; attempt <= 2; attempt += 1) {
      const { uidValidity, total, mark } = await openFolder(client, place);
      if (mark && mark === knownMark) return { uidValidity, total, mark };
      if (total === 0) return { uidValidity, total, mark, flags: NO_MAIL };
      const { count, ...flags } = await (client.messageLimit
        ? scanFlags(client)
        : searchFlags(client, total));
      if (count >= Math.min(total, client.mailbox.exists)) return { uidValidity, total, mark, flags };
    }
    throw incompleteAnswer();
  });
