import { once } from "node:events";
import { createServer } from "node:net";
import { TLSSocket } from "node:tls";
import { constants, createDeflateRaw, createInflateRaw } from "node:zlib";
import { createReader, openUpstream } from "./wire.js";

const COMMAND = /^(\S+) ((?:UID )?\S+) ?(.*)$/is;

/** The client's side of one connection, which STARTTLS and COMPRESS wrap in further streams. */
const clientSide = (socket, certificate) => {
  let [input, output, reader] = [socket, socket];
  const send = (...lines) => output.write(lines.map((line) => `${line}\r\n`).join(""), "latin1");
  const use = (from, to) => {
    reader?.detach();
    [input, output] = [from, to];
    [from, to].forEach((stream) => stream.on("error", () => socket.destroy()));
    socket.once("close", () => from.destroy());
    reader = createReader(from, () => send("+ Ready"));
  };
  use(socket, socket);

  return {
    send,
    read: () => reader.read(),
    end: () => output.end(),
    startTls: () => {
      const secure = new TLSSocket(socket, { isServer: true, key: certificate.key, cert: certificate.cert });
      use(secure, secure);
    },
    compress: () => {
      const deflate = createDeflateRaw({ flush: constants.Z_SYNC_FLUSH });
      deflate.pipe(output);
      use(input.pipe(createInflateRaw()), deflate);
    },
  };
};

const converse = async (session, { greeting, quirks }) => {
  const { client, upstream } = session;
  const run = (index, command) =>
    index < quirks.length
      ? quirks[index](command, session, (changed = command) => run(index + 1, changed))
      : upstream.ask(command.args ? `${command.name} ${command.args}` : command.name);

  client.send(greeting);
  for (;;) {
    const [, tag, name, args] = COMMAND.exec(await client.read());
    const answer = await run(0, { name: name.toUpperCase(), args });
    client.send(...answer.lines, `${tag} ${answer.status}`);
    answer.afterwards?.();
  }
};

/**
 * A proxy before Dovecot. Each command `{ name, args }` passes through `quirks`, which are functions
 * `(command, session, next)` that give an answer `{ lines, status, afterwards? }`.
 */
export const startProxy = async ({ upstreamPort, certificate, ...dialect }) => {
  const sessions = new Set();
  const server = createServer({ noDelay: true }, async (socket) => {
    const session = { socket, client: clientSide(socket, certificate), sessions, upstreamPort };
    sessions.add(session);
    socket.on("close", () => {
      sessions.delete(session);
      session.upstream?.socket.destroy();
    });
    try {
      session.upstream = await openUpstream(upstreamPort);
      session.upstream.socket.on("close", session.client.end);
      await converse(session, dialect);
    } catch {
      // Either side has gone, and a real server would drop the other too.
      session.upstream?.socket.destroy();
      socket.destroy();
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const stop = async () => {
    sessions.forEach(({ socket }) => socket.destroy());
    await once(server.close(), "close");
  };
  return { port: server.address().port, sessions, stop };
};
