import { packUids } from "../../common/uidSet.js";
import { limitsCommands } from "./basics.js";
import { servesIds } from "./messageIds.js";
import { mapLines, reply, uidsInSet } from "./wire.js";

const BY_NUMBER = /^(FETCH|STORE|SEARCH|COPY|MOVE)$/;
const PARTIAL = /RETURN \(PARTIAL (\d+):(\d+)\) | \(PARTIAL (\d+):(\d+)\)$/;
const SET_IN = { "UID SEARCH": /(?<=UID )[\d:,*]+/, other: /^[\d:,*]+/ };

const listsInbox = async (command, _session, next) =>
  mapLines(await next(), (line) => line.replace(/^(\* LIST .*) INBOX$/, '$1 "Inbox"'));

/** Until UIDONLY is enabled, a folder shows only its newest messages. */
const limitedView = async (command, session, next, limit) => {
  const hidden = () => Math.max(0, session.exists - limit);
  const shift = (set) => set.replace(/\d+/g, (number) => Number(number) + hidden());
  let { args } = command;
  if (command.name.endsWith("SEARCH")) args = `${args} ${hidden() + 1}:*`;
  else if (BY_NUMBER.test(command.name)) args = args.replace(SET_IN.other, shift);
  return mapLines(await next({ ...command, args }), (line) => {
    const [, number, rest] = /^\* (\d+) ((?:FETCH|EXISTS).*)/s.exec(line) ?? [];
    if (!rest) return line;
    return number > hidden() || rest === "EXISTS" ? `* ${number - hidden()} ${rest}` : [];
  });
};

/** RFC 9738: a read covers the newest `limit` messages and says where it stopped, and a change is refused. */
const withinLimit = async ({ name, args }, session, next, limit) => {
  const [from, to] = PARTIAL.exec(args)?.slice(1).filter(Boolean) ?? [];
  const setIn = SET_IN[name] ?? SET_IN.other;
  const rest = args.replace(PARTIAL, "");
  const plain = setIn.test(rest) ? rest : `UID 1:* ${rest}`;
  const named = (await uidsInSet(session.upstream, setIn.exec(plain)[0])).slice(from ? from - 1 : 0, to);
  if (named.length > limit && !/FETCH|SEARCH/.test(name))
    return reply(`NO [MESSAGELIMIT ${limit}] Too many messages`);

  const uids = named.slice(-limit);
  const answer = await next({ name, args: uids.length > 0 ? plain.replace(setIn, packUids(uids)) : plain });
  const isCut = named.length > limit && answer.status.startsWith("OK");
  return isCut ? { ...answer, status: `OK [MESSAGELIMIT ${limit} ${uids[0]}] Partial results` } : answer;
};

const limitsMessages = (limit) => async (command, session, next) => {
  if (command.name === "ENABLE" && command.args.includes("UIDONLY")) {
    session.isUidOnly = true;
    // With QRESYNC, Dovecot reports removals by UID, as UIDONLY requires.
    await session.upstream.ask("ENABLE QRESYNC");
    return reply("OK Done", "* ENABLED UIDONLY");
  }
  if (!session.isUidOnly) return limitedView(command, session, next, limit);
  if (BY_NUMBER.test(command.name)) return reply("BAD [UIDREQUIRED] Message numbers are not allowed");
  const answer = await (command.name.startsWith("UID ")
    ? withinLimit(command, session, next, limit)
    : next());
  return mapLines(answer, (line) => {
    if (!/^\* \d+ FETCH/.test(line)) return line;
    const uid = /[( ]UID (\d+)/.exec(line)?.[1];
    return uid ? line.replace(/^\* \d+ FETCH/, `* ${uid} UIDFETCH`) : [];
  });
};

export const yahoo = ({ messageLimit = 25 }) => ({
  greeting: "Welcome! IMAP Server up and ready to accept your request",
  capabilities: () =>
    `IMAP4rev1 AUTH=PLAIN SASL-IR ID MOVE NAMESPACE UIDPLUS LITERAL+ CHILDREN UNSELECT ENABLE OBJECTID CONDSTORE UIDONLY PARTIAL MESSAGELIMIT=${messageLimit}`,
  dovecot: { specialUse: false },
  folders: { sent: "Sent", drafts: "Draft", trash: "Trash", spam: "Bulk", archive: "Archive" },
  quirks: [
    limitsCommands(1000),
    listsInbox,
    limitsMessages(messageLimit),
    servesIds("EMAILID", (id) => `(M${id})`),
  ],
});
