import { mapLines } from "./wire.js";

/** Mail that arrives after a folder was opened shows only once it is opened again. */
const hidesNewMail = async (command, session, next) => {
  const answer = await next();
  if (command.name === "SELECT" || command.name === "EXAMINE") return answer;
  return mapLines(answer, (line) => {
    if (command.name === "UID SEARCH" && line.startsWith("* SEARCH")) {
      return line.replace(/ \d+/g, (uid) => (Number(uid) < session.uidNext ? uid : ""));
    }
    const uid = /^\* \d+ FETCH .*?\bUID (\d+)/.exec(line)?.[1];
    return uid >= session.uidNext || /^\* \d+ EXISTS/.test(line) ? [] : line;
  });
};

export const courier = ({ uidplus = true }) => ({
  greeting: "Courier-IMAP ready.",
  capabilities: () => `IMAP4rev1${uidplus ? " UIDPLUS" : ""} CHILDREN NAMESPACE SORT QUOTA AUTH=PLAIN ACL`,
  loginRefusal: "NO Login failed.",
  dovecot: { prefix: "INBOX.", specialUse: false },
  folders: {
    sent: "INBOX.Sent",
    drafts: "INBOX.Drafts",
    trash: "INBOX.Trash",
    spam: "INBOX.Junk",
    archive: "INBOX.Archive",
  },
  quirks: [hidesNewMail],
});
