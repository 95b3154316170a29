import { ApiError } from "../../core/ApiError.js";
import { FLAG_ACTIONS } from "../parse/flagActions.js";
import { checkUidValidity } from "../parse/uidValidity.js";
import { storedMessage } from "./storedMessage.js";

const ROLES = {
  INBOX: "inbox",
  Sent: "sent",
  Drafts: "drafts",
  Archive: "archive",
  Junk: "spam",
  Trash: "trash",
};

/** One account's folders and mail, in memory. */
export class MailStore {
  #folders = new Map();
  // A new run holds other mail under the same UIDs, which a device that synced before has to be told.
  #nextValidity = Date.now();

  constructor() {
    Object.keys(ROLES).forEach((path) => this.createFolder(path));
  }

  createFolder(path) {
    this.#folders.set(path, { uidValidity: this.#nextValidity++, uidNext: 1, messages: new Map() });
  }

  listFolders() {
    return [...this.#folders.keys()].map((path) => ({
      path,
      name: path === "INBOX" ? "Inbox" : path,
      role: ROLES[path] ?? "other",
      holdsAll: false,
    }));
  }

  /** `{ uidValidity, messages }`, where `messages` maps ascending UIDs to messages. */
  open({ folder, uidValidity }) {
    const found = this.#folders.get(folder);
    if (!found) throw new ApiError("folder_missing");
    checkUidValidity(uidValidity, found.uidValidity);
    return found;
  }

  async append(folder, raw, { flags = [], date = Date.now() } = {}) {
    return this.#file(folder, {
      ...(await storedMessage(raw)),
      flags: new Set(flags),
      internalDate: new Date(date).toISOString(),
    });
  }

  renumber(folder) {
    const { messages } = this.open({ folder });
    this.createFolder(folder);
    messages.forEach((message) => this.#file(folder, message));
  }

  /** Takes one change of `POST /flags`, and gives a move's `{ path }`. */
  change({ uids, action, target, ...place }) {
    const { messages } = this.open(place);
    const present = uids.map((uid) => messages.get(uid)).filter(Boolean);
    if (FLAG_ACTIONS[action]) {
      const { flag, isSet } = FLAG_ACTIONS[action];
      present.forEach(({ flags }) => (isSet ? flags.add(flag) : flags.delete(flag)));
      return {};
    }
    if (action === "delete") {
      present.forEach(({ uid }) => messages.delete(uid));
      return {};
    }
    const path = target.path ?? Object.keys(ROLES).find((other) => ROLES[other] === target.role);
    this.open({ folder: path });
    for (const message of path === place.folder ? [] : present) {
      this.#file(path, message);
      messages.delete(message.uid);
    }
    return { path };
  }

  #file(folder, message) {
    const found = this.open({ folder });
    const uid = found.uidNext++;
    found.messages.set(uid, { ...message, uid });
    return uid;
  }
}
