import { specialUse } from "imapflow/lib/special-use.js";

const ROLE_BY_FLAG = {
  "\\sent": "sent",
  "\\drafts": "drafts",
  "\\trash": "trash",
  "\\junk": "spam",
  "\\spam": "spam",
  "\\archive": "archive",
};
const ROLES = [...new Set(Object.values(ROLE_BY_FLAG))];

// Names that imapflow's table lacks: Yahoo's, NetEase's and Outlook.com's.
const MORE_NAMES = new Map([
  ["bulk", "spam"],
  ["bulk mail", "spam"],
  ["draft", "drafts"],
  ["deleted", "trash"],
  ["已删除", "trash"],
  ["垃圾邮件", "spam"],
  ["草稿箱", "drafts"],
]);

/** How sure it is that `folder` has `role`: 3 by flag, 2 by name, 1 by a name with filler words, or 0. */
const evidence = (folder, role) => {
  if (folder.flags.some((flag) => ROLE_BY_FLAG[flag] === role)) return 3;
  // "Clients/Archive" is the owner's own filing, not the account's archive.
  const name = folder.levels.at(-1);
  const isTop =
    folder.levels.length === 1 || (folder.levels.length === 2 && /^(inbox|\[.*\])$/i.test(folder.levels[0]));
  if (!isTop || folder.flags.some((flag) => ROLE_BY_FLAG[flag])) return 0;
  if (MORE_NAMES.get(name.toLowerCase()) === role) return 2;
  // imapflow's own choice ignores flags unless SPECIAL-USE is advertised, which Zoho and Exchange do not do.
  const { flag, source } = specialUse(false, { name });
  if (ROLE_BY_FLAG[flag?.toLowerCase()] !== role) return 0;
  return source === "name" ? 2 : 1;
};

/** A Map from folder to role, for folders given as `{ levels, flags }`. The surest evidence for a role wins. */
export const findRoles = (folders) => {
  const roles = new Map();
  for (const role of ROLES) {
    const scores = folders.map((folder) => evidence(folder, role));
    const best = scores.reduce((a, b) => Math.max(a, b), 1);
    folders.forEach((folder, index) => scores[index] === best && roles.set(folder, role));
  }
  // Other clients delete a folder by moving it under Trash.
  for (const [parent, role] of [...roles].filter(([, role]) => role === "trash" || role === "spam")) {
    const isInside = (folder) => parent.levels.every((name, depth) => folder.levels[depth] === name);
    folders
      .filter((folder) => !roles.has(folder) && isInside(folder))
      .forEach((folder) => roles.set(folder, role));
  }
  return roles;
};
