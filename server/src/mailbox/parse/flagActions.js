/** The actions of `POST /flags` that only set or clear a flag. */
export const FLAG_ACTIONS = Object.freeze({
  read: { flag: "\\Seen", isSet: true },
  unread: { flag: "\\Seen", isSet: false },
  star: { flag: "\\Flagged", isSet: true },
  unstar: { flag: "\\Flagged", isSet: false },
});
