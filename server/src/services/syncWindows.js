/**
 * The backend keeps nothing about a folder. The UID space is cut into equal windows, and the `state` token that
 * the device holds has a digest of each, so only windows that changed need to travel.
 */
import { createHash } from "node:crypto";
import { packUids } from "../../../common/uidSet.js";
import { MAX_UID } from "../schemas/fields.js";

const WINDOWS = 32;
const MIN_WIDTH = 256;
const TOKEN = /^(\d+)~([\w-]*)~(\d+)~([\w.-]*)$/;

const widthFor = (topUid) => Math.max(MIN_WIDTH, 2 ** Math.ceil(Math.log2((topUid + 1) / WINDOWS)));

/** `{ uidValidity, mark, topUid, digests }`, or undefined for a token that is empty or malformed. */
export const readState = (token) => {
  const match = TOKEN.exec(token);
  if (!match) return undefined;
  return {
    uidValidity: Number(match[1]),
    mark: match[2],
    topUid: Number(match[3]),
    digests: match[4].split("."),
  };
};

const cutWindows = ({ all, unread, starred }, width) => {
  const live = new Set(all);
  const byWindow = (uids) => {
    const lists = Array.from({ length: WINDOWS }, () => []);
    for (const uid of uids) if (uids === all || live.has(uid)) lists[Math.floor(uid / width)].push(uid);
    return lists.map(packUids);
  };
  const packed = { unread: byWindow(unread), starred: byWindow(starred) };
  return byWindow(all).map((uids, index) => ({
    first: Math.max(1, index * width),
    last: index === WINDOWS - 1 ? MAX_UID : (index + 1) * width - 1,
    all: uids,
    unread: packed.unread[index],
    starred: packed.starred[index],
  }));
};

const digestOf = ({ all, unread, starred }) =>
  all && createHash("sha256").update(`${all} ${unread} ${starred}`).digest("base64url").slice(0, 10);

const joinEmptyNeighbours = (windows) =>
  windows.reduce((joined, window) => {
    const previous = joined.at(-1);
    if (previous && !previous.all && !window.all && previous.last + 1 === window.first)
      previous.last = window.last;
    else joined.push(window);
    return joined;
  }, []);

/** The new token, and the windows that differ from `known` or overlap `recheck`. `flags` are ascending UIDs. */
export const compareState = ({ uidValidity, mark, flags }, known, recheck) => {
  const topUid = flags.all.at(-1) ?? 0;
  const width = widthFor(topUid);
  const windows = cutWindows(flags, width);
  const digests = windows.map(digestOf);

  const isComparable = known?.uidValidity === uidValidity && widthFor(known.topUid) === width;
  const isWanted = ({ first, last }, index) =>
    !isComparable ||
    digests[index] !== (known.digests[index] ?? "") ||
    (recheck !== undefined && first <= recheck.last && last >= recheck.first);

  return {
    state: [uidValidity, mark, topUid, digests.join(".").replace(/\.+$/, "")].join("~"),
    windows: joinEmptyNeighbours(windows.filter(isWanted)),
    topUid,
  };
};
