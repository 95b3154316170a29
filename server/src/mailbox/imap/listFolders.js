import { withoutExchangeExtras } from "./exchangeFolders.js";
import { findRoles } from "./folderRoles.js";

const ORDER = ["sent", "drafts", "archive", "spam", "trash", "other"];
// Starred and Important are views of mail that is in other folders.
const NOT_A_FOLDER = ["\\noselect", "\\nonexistent", "\\flagged", "\\starred", "\\important"];
const NEW_FOLDER_NAMES = { sent: "Sent", archive: "Archive", trash: "Trash" };

const holdsAll = ({ flags, levels }) =>
  flags.includes("\\all") || flags.includes("\\allmail") || /^(\[.*\]\/)?all mail$/i.test(levels.join("/"));

/** The folders that hold mail, as docs/api.md has them. Of several with one role, the first is the one to use. */
export const listFolders = async (client) => {
  const listed = await client.list();
  const prefix = client.namespace?.prefix ?? "";
  const folders = (client.isExchange ? withoutExchangeExtras(listed) : listed)
    .filter((entry) => entry.path !== "INBOX" && entry.specialUse !== "\\Inbox")
    .map(({ path, delimiter, flags }) => {
      const name = path.startsWith(prefix) ? path.slice(prefix.length) : path;
      const levels = delimiter ? name.split(delimiter) : [name];
      return { path, levels, flags: [...flags].map((flag) => flag.toLowerCase()) };
    })
    .filter(({ flags }) => !flags.some((flag) => NOT_A_FOLDER.includes(flag)));

  const roles = findRoles(folders);
  // Gmail archives by leaving mail in All Mail alone; a label named Archive is only a label.
  const allMail = client.isGmail && folders.find(holdsAll);
  const roleOf = (folder) => {
    const role = roles.get(folder) ?? "other";
    if (!allMail) return role;
    return folder === allMail ? "archive" : role.replace("archive", "other");
  };
  const depth = (folder) => (roleOf(folder) === "other" ? 0 : folder.levels.length);
  const rank = (folder) => ORDER.indexOf(roleOf(folder));

  return [
    { path: "INBOX", name: "Inbox", role: "inbox", holdsAll: false },
    ...folders
      .sort((a, b) => rank(a) - rank(b) || depth(a) - depth(b))
      .map((folder) => ({
        path: folder.path,
        name: folder.levels.join("/").replace(/^\[(Gmail|Google Mail)\]\//, ""),
        role: roleOf(folder),
        holdsAll: holdsAll(folder),
      })),
  ];
};

/** The path of the folder with this role among `folders`. If there is none it is created, and added to them. */
export const ensureFolder = async (client, folders, role) => {
  const existing = folders.find((folder) => folder.role === role);
  if (existing) return existing.path;
  const { path } = await client.mailboxCreate(NEW_FOLDER_NAMES[role]);
  folders.push({ path, role });
  return path;
};
