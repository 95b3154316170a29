import { ALL, SPAM, TRASH, isDiscard, reconcile } from "./gmailLabels.js";
import { servesIds } from "./messageIds.js";
import { isOk, mapLines, openUpstream, reply, unquote } from "./wire.js";

const FLAGS = {
  "All Mail": "All",
  "Sent Mail": "Sent",
  Drafts: "Drafts",
  Bin: "Trash",
  Spam: "Junk",
  Starred: "Flagged",
  Important: "Important",
};
const NAME = /"(?:[^"\\]|\\.)*"|[^\s"]+/;

const changedFolder = ({ name, args }, session) => {
  if (name === "APPEND") return unquote(NAME.exec(args)[0]);
  if (/COPY|MOVE/.test(name)) return unquote(args.slice(args.indexOf(" ") + 1));
  return name.endsWith("STORE") ? session.folder : undefined;
};

const keepsLabels = () => {
  let turn = Promise.resolve();
  return async (command, session, next) => {
    const path = changedFolder(command, session);
    if (!path) return next();
    // Nothing leaves All Mail except by way of the bin or spam.
    if (session.folder === ALL && command.name.endsWith("STORE") && command.args.includes("\\Deleted"))
      return reply("OK Success");
    const staysInAll = session.folder === ALL && !isDiscard(path);

    const change = async () => {
      const answer = await next(
        staysInAll ? { ...command, name: command.name.replace("MOVE", "COPY") } : command,
      );
      if (!isOk(answer)) return answer;
      if (!session.labeller) {
        session.labeller = await openUpstream(session.upstreamPort);
        session.socket.once("close", () => session.labeller.socket.destroy());
        await session.labeller.ask(session.login);
      }
      await reconcile(session.labeller, path);
      return answer;
    };
    turn = turn.then(change, change);
    return turn;
  };
};

const XLIST_FLAGS = { All: "AllMail", Junk: "Spam", Flagged: "Starred" };

const xlistFlags = async (command, _session, next) => {
  if (command.name !== "XLIST") return next();
  const rename = (line) => line.replace(/\\(All|Junk|Flagged)\b/, (_, flag) => `\\${XLIST_FLAGS[flag]}`);
  return mapLines(await next(), rename);
};

export const gmail = () => ({
  greeting: "Gimap ready for requests",
  capabilities: ({ email }) =>
    email
      ? "IMAP4rev1 UNSELECT NAMESPACE ID XLIST CHILDREN X-GM-EXT-1 UIDPLUS COMPRESS=DEFLATE ENABLE MOVE CONDSTORE ESEARCH LIST-EXTENDED LITERAL- APPENDLIMIT=35651584"
      : "IMAP4rev1 UNSELECT NAMESPACE ID XLIST CHILDREN X-GM-EXT-1 SASL-IR AUTH=PLAIN",
  loginRefusal: "NO [AUTHENTICATIONFAILED] Invalid credentials (Failure)",
  dovecot: {
    specialUse: Object.fromEntries(Object.entries(FLAGS).map(([name, flag]) => [`[Gmail]/${name}`, flag])),
  },
  folders: { sent: "[Gmail]/Sent Mail", drafts: "[Gmail]/Drafts", trash: TRASH, spam: SPAM, archive: ALL },
  moreFolders: ["[Gmail].Starred", "[Gmail].Important"],
  hasLabels: true,
  gates: [xlistFlags],
  quirks: [keepsLabels(), servesIds("X-GM-MSGID", String)],
});
