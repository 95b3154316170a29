import { mapLines } from "./wire.js";

const terseAnswers = async (_command, _session, next) =>
  mapLines(await next(), (line) => (/^\* (ENABLED|SEARCH$)/.test(line) ? [] : line));

export const icloud = () => ({
  greeting: "iCloud IMAP ready",
  capabilities: ({ email }) =>
    `XAPPLEPUSHSERVICE IMAP4 IMAP4rev1 SASL-IR ${email ? "UIDPLUS CONDSTORE QRESYNC ENABLE ID NAMESPACE CHILDREN UNSELECT" : "AUTH=ATOKEN AUTH=PLAIN"}`,
  usernameOf: (email) => email.split("@")[0],
  dovecot: { specialUse: false },
  folders: {
    sent: "Sent Messages",
    drafts: "Drafts",
    trash: "Deleted Messages",
    spam: "Junk",
    archive: "Archive",
  },
  quirks: [terseAnswers],
});
