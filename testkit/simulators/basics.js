/** The quirks that every simulated server has: its capabilities, its login, and the switches for faults. */
import { parser } from "imapflow/lib/handler/imap-handler.js";
import { isOk, literal, mapLines, reply, uidsInSet, unquote } from "./wire.js";

/** What a command looks like when it needs an extension. */
const NEEDS = {
  MOVE: /^(UID )?MOVE/,
  UIDPLUS: /^UID EXPUNGE/,
  CONDSTORE: /^(UID )?(FETCH|STORE|SEARCH) .*(MODSEQ|CHANGEDSINCE)|\((CONDSTORE|QRESYNC)|^STATUS .*MODSEQ/,
  ESEARCH: /^(UID )?SEARCH RETURN \((?!PARTIAL)/,
  PARTIAL: /^UID (SEARCH|FETCH) .*\(PARTIAL/,
  "LIST-EXTENDED": /^LIST (\(|.* RETURN \()/,
  "X-GM-EXT-1": /^(UID )?(FETCH|STORE|SEARCH) .*X-GM-/,
  OBJECTID: /^(UID )?FETCH .*EMAILID/,
  BINARY: /^(UID )?FETCH .*BINARY/,
  "COMPRESS=DEFLATE": /^COMPRESS/,
  ...Object.fromEntries(
    "ENABLE ID IDLE NAMESPACE SORT STARTTLS THREAD UNSELECT XLIST"
      .split(" ")
      .map((name) => [name, new RegExp(`^(UID )?${name}\\b`)]),
  ),
};

export const offers = (capabilitiesOf) => async (command, session, next) => {
  const offered = capabilitiesOf(session);
  const text = `${command.name} ${command.args.split("\r\n", 1)[0]}`;
  if (Object.entries(NEEDS).some(([name, pattern]) => !offered.includes(name) && pattern.test(text))) {
    return reply("BAD Command not supported");
  }
  if (command.name === "CAPABILITY") return reply("OK Done", `* CAPABILITY ${offered.join(" ")}`);
  if (command.name === "ID") return reply("OK Done", '* ID ("name" "Simulated" "version" "1")');
  if (command.name === "COMPRESS") return { ...reply("OK Success"), afterwards: session.client.compress };
  if (command.name === "STARTTLS") {
    session.isSecure = true;
    return { ...reply("OK Begin TLS negotiation now."), afterwards: session.client.startTls };
  }

  const answer = await next(command.name === "XLIST" ? { ...command, name: "LIST" } : command);
  const hidden = ["CAPABILITY"];
  if (!offered.includes("UIDPLUS")) hidden.push("APPENDUID", "COPYUID");
  if (!offered.includes("CONDSTORE")) hidden.push("HIGHESTMODSEQ", "NOMODSEQ");
  const code = new RegExp(`^((?:\\* )?OK) \\[(?:${hidden.join("|")})[^\\]]*\\]`);
  const rewrite = (line) =>
    line.replace(code, "$1").replace(/^\* LIST/, command.name === "XLIST" ? "* XLIST" : "$&");
  return { ...mapLines(answer, rewrite), status: rewrite(answer.status) };
};

const readCredentials = async ({ name, args }, { client }) => {
  if (name === "AUTHENTICATE") {
    let [, response] = args.split(" ");
    if (!response) client.send("+ ");
    response ??= await client.read();
    return Buffer.from(response, "base64").toString().split("\0").slice(1);
  }
  const literals = [];
  const line = args.replace(/\{(\d+)\+\}\r\n/g, "{$1}\r\n");
  const payload = line.split(/(?<=\{\d+\}\r\n)/).map((piece, index, pieces) => {
    const size = index === 0 ? 0 : Number(/\{(\d+)\}\r\n$/.exec(pieces[index - 1])[1]);
    if (index > 0) literals.push(Buffer.from(piece.slice(0, size), "latin1"));
    return piece.slice(size);
  });
  const { attributes } = await parser(Buffer.from(`A LOGIN ${payload.join("")}`, "latin1"), { literals });
  return attributes.map(({ value }) => value.toString());
};

/** `emailOf(username)` gives the mailbox that a login name opens. */
export const logsIn =
  ({ emailOf, loginRefusal = "NO [AUTHENTICATIONFAILED] Invalid credentials", switches, logins }) =>
  async (command, session, next) => {
    if (command.name !== "LOGIN" && command.name !== "AUTHENTICATE") return next();
    const [username, password] = await readCredentials(command, session);
    logins.push(username);
    if (switches.loginReply) return reply(switches.loginReply);

    const email = emailOf(username);
    if (
      [...session.sessions].filter((other) => email && other.email === email).length >=
      switches.maxConnections
    ) {
      return reply("NO [ALERT] Too many simultaneous connections. (Failure)");
    }
    Object.assign(session, { email, login: email && `LOGIN ${literal(email)} ${literal(password)}` });
    if (email && isOk(await session.upstream.ask(session.login))) return reply("OK Logged in");
    session.email = undefined;
    return reply(loginRefusal);
  };

export const tracksFolder = async (command, session, next) => {
  if (command.name !== "SELECT" && command.name !== "EXAMINE") return next();
  const answer = await next();
  const count = (pattern) => Number(pattern.exec(answer.lines.join("\n"))?.[1]);
  session.folder = isOk(answer) ? unquote(command.args.replace(/ \(.*\)$/, "")) : undefined;
  Object.assign(session, { uidNext: count(/UIDNEXT (\d+)/), exists: count(/(\d+) EXISTS/) });
  return answer;
};

export const failsOnSwitches = (switches) => async (command, session, next) => {
  const isBodyFetch = command.name.endsWith("FETCH") && command.args.includes("BODY");
  if (switches.unfetchableUid && isBodyFetch && session.folder === "INBOX") {
    const [set] = command.args.split(" ");
    const uids = await uidsInSet(session.upstream, command.name === "FETCH" ? `1:* ${set}` : set);
    if (uids.includes(switches.unfetchableUid)) {
      return reply("NO [UNAVAILABLE] UID FETCH Server error while fetching messages");
    }
  }
  return next();
};

export const limitsCommands = (maxLength) => (command, _session, next) =>
  `TAG ${command.name} ${command.args}`.split("\r\n", 1)[0].length > maxLength
    ? reply("BAD Command Error. 10")
    : next();
