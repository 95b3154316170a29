import { limitsCommands } from "./basics.js";
import { reply } from "./wire.js";

const FOLDERS = {
  sent: "Sent Items",
  drafts: "Drafts",
  trash: "Deleted Items",
  spam: "Junk Email",
  archive: "Archive",
};
const ROLE_FLAGS = { "Sent Items": "Sent", Drafts: "Drafts", "Deleted Items": "Trash", "Junk Email": "Junk" };
const NOT_MAIL = [
  "Calendar",
  "Calendar.Birthdays",
  "Contacts",
  "Tasks",
  "Notes",
  "Journal",
  "Outbox",
  "Sync Issues",
];

const refusals = (switches) => (command, session, next) => {
  const isLogin = command.name === "LOGIN" || command.name === "AUTHENTICATE";
  if (isLogin && !session.isSecure) return reply("BAD Command received in Invalid state.");
  if (switches.throttleMs && session.email) {
    return reply(`BAD Request is throttled. Suggested Backoff Time: ${switches.throttleMs} milliseconds`);
  }
  if (switches.notConnected && session.email && !["CAPABILITY", "LOGOUT"].includes(command.name)) {
    return reply("BAD User is authenticated but not connected.");
  }
  return next();
};

/** Another client's flag change, reported in the middle of an answer and without a UID. */
const unsolicitedRows = async (command, _session, next) => {
  const answer = await next();
  if (!command.name.endsWith("FETCH") || answer.lines.length === 0) return answer;
  return { ...answer, lines: ["* 1 FETCH (FLAGS (\\Seen))", ...answer.lines] };
};

/** Exchange on its owner's premises, on port 143, with the lowest command length that it can be set to. */
export const exchange = ({ roleFlags = false }, switches) => ({
  greeting: "The Microsoft Exchange IMAP4 service is ready.",
  capabilities: ({ isSecure }) =>
    `IMAP4 IMAP4rev1 ${isSecure ? "AUTH=PLAIN AUTH=NTLM AUTH=GSSAPI" : "LOGINDISABLED STARTTLS"} UIDPLUS MOVE ID CHILDREN NAMESPACE LITERAL+`,
  security: "starttls",
  usernameOf: (email) => `CORP\\${email.split("@")[0]}`,
  // A shared mailbox is opened as you@example.com\shared@example.com.
  otherNames: (username) => [username.split("\\").at(-1)],
  loginRefusal: "NO LOGIN failed.",
  dovecot: { specialUse: roleFlags && ROLE_FLAGS },
  folders: FOLDERS,
  moreFolders: NOT_MAIL,
  gates: [limitsCommands(1024), refusals(switches)],
  quirks: [unsolicitedRows],
});
