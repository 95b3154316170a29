import { once } from "node:events";
import { connect } from "node:net";

const LITERAL_AT_END = /\{(\d+)(\+?)\}$/;

/**
 * Whole IMAP commands or responses from a stream, with their literals, as text with one character for each
 * byte. `onWait()` is called where the sender waits for leave to send a literal.
 */
export const createReader = (stream, onWait) => {
  let buffer = "";
  let position = 0;
  let wake;
  const onData = (bytes) => {
    buffer = buffer.slice(position) + bytes.toString("latin1");
    position = 0;
    wake?.();
  };
  stream.on("data", onData).on("close", () => wake?.());

  const take = async (findEnd) => {
    while (findEnd() < 0) {
      if (stream.destroyed) throw new Error("Closed");
      await new Promise((resolve) => (wake = resolve));
    }
    return buffer.slice(position, (position = findEnd()));
  };
  const line = async () => (await take(() => buffer.indexOf("\n", position) + 1 || -1)).replace(/\r?\n$/, "");
  const bytes = (size) => take(() => (buffer.length >= position + size ? position + size : -1));

  const read = async () => {
    const text = await line();
    const [, size, isImmediate] = LITERAL_AT_END.exec(text) ?? [];
    if (!size) return text;
    if (!isImmediate) onWait?.();
    const start = onWait ? text.replace(LITERAL_AT_END, "{$1+}") : text;
    return `${start}\r\n${await bytes(Number(size))}${await read()}`;
  };

  return { read, detach: () => stream.off("data", onData) };
};

/** A connection to Dovecot. `ask(command)` gives `{ lines, status }`: the untagged lines, and the last without its tag. */
export const openUpstream = async (port) => {
  const socket = connect({ port, host: "127.0.0.1", noDelay: true });
  socket.on("error", () => socket.destroy());
  await once(socket, "connect");
  const { read } = createReader(socket);
  await read();

  const ask = async (command) => {
    socket.write(`U ${command}\r\n`, "latin1");
    const lines = [];
    for (let line = await read(); ; line = await read()) {
      if (line.startsWith("U ")) return { lines, status: line.slice(2) };
      lines.push(line);
    }
  };
  return { ask, socket };
};

export const quote = (text) => `"${text.replace(/["\\]/g, "\\$&")}"`;

export const literal = (text) => `{${Buffer.byteLength(text)}+}\r\n${Buffer.from(text).toString("latin1")}`;

export const unquote = (text) => (text.startsWith('"') ? text.slice(1, -1).replace(/\\(.)/g, "$1") : text);

export const reply = (status, ...lines) => ({ status, lines });

export const isOk = ({ status }) => status.startsWith("OK");

export const mapLines = (answer, change) => ({ ...answer, lines: answer.lines.flatMap(change) });

/** The UIDs that a set names in the open folder. */
export const uidsInSet = async ({ ask }, set) => {
  const { lines } = await ask(`UID SEARCH UID ${set}`);
  return (
    lines
      .find((line) => line.startsWith("* SEARCH"))
      ?.replace(/\(.*/, "")
      .match(/\d+/g) ?? []
  ).map(Number);
};
