import { ApiError } from "../../core/ApiError.js";
import { withContent } from "../parse/withContent.js";

const isLive = ({ flags }) => !flags.has("\\Deleted");
const uidsOf = (messages) => messages.map(({ uid }) => uid);

const listFolder = (store, place) => {
  const { uidValidity, messages } = store.open(place);
  return { uidValidity, total: messages.size, live: [...messages.values()].filter(isLive) };
};

const pick = (store, { uids, ...place }) => {
  const { messages } = store.open(place);
  return uids.map((uid) => messages.get(uid)).filter(Boolean);
};

const OPERATIONS = {
  verify: () => undefined,
  listFolders: (store) => store.listFolders(),
  findLive: (store, request) => uidsOf(pick(store, request).filter(isLive)),

  readFlags: (store, place) => {
    const { live, ...folder } = listFolder(store, place);
    const unread = uidsOf(live.filter(({ flags }) => !flags.has("\\Seen")));
    const starred = uidsOf(live.filter(({ flags }) => flags.has("\\Flagged")));
    return { ...folder, mark: "", flags: { all: uidsOf(live), unread, starred } };
  },

  readHeaders: (store, { sinceUid, beforeUid, limit, convert, ...place }) => {
    const { live, ...folder } = listFolder(store, place);
    const inRange = live.filter(({ uid }) => uid > sinceUid && uid < beforeUid);
    return {
      ...folder,
      rows: inRange
        .slice(Math.max(0, inRange.length - limit))
        .map((message) => convert({ ...message, bytes: message.headers })),
    };
  },

  readStructures: (store, { maxLength = 0, onRow, ...request }) =>
    pick(store, request).forEach(({ uid, bodyStructure, sections }) =>
      onRow({ uid, bodyStructure, bytes: sections.get("1")?.subarray(0, maxLength) }),
    ),

  readSections: (store, { section, start = 0, maxLength, onRow, ...request }) =>
    pick(store, request).forEach(({ uid, sections }) =>
      onRow({ uid, bytes: sections.get(section).subarray(start, start + maxLength) }),
    ),

  applyChanges: (store, { changes }) =>
    changes.map((change) => {
      try {
        return { ok: true, ...store.change(change) };
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return { ok: false, error: error.toJSON() };
      }
    }),

  appendSent: async (store, { raw }) => {
    await store.append("Sent", raw, { flags: ["\\Seen"] });
  },
};

/** The mailbox interface over a MailStore. `logIn(signal)` runs before every operation and gives the store. */
export const memoryMailbox = (logIn) => {
  const methods = Object.entries(OPERATIONS).map(([name, operation]) => [
    name,
    async (request = {}) => operation(await logIn(request.signal), request),
  ]);
  return withContent({ ...Object.fromEntries(methods), close: () => undefined });
};
