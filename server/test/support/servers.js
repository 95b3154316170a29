import { once } from "node:events";
import { createServer } from "node:net";
import { after } from "node:test";
import tls from "node:tls";

/** Stops `server` when the test `t` ends, or without `t` when the file does. */
export const started = async (starting, t) => {
  const server = await starting;
  if (t) t.after(server.stop);
  else after(server.stop);
  return server;
};

/** Listens on loopback. `connections()` counts those accepted so far. */
export const listen = async (server) => {
  const sockets = [];
  server.on("connection", (socket) => sockets.push(socket.on("error", () => {})));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    port: server.address().port,
    connections: () => sockets.length,
    stop: () => {
      sockets.forEach((socket) => socket.destroy());
      server.close();
    },
  };
};

export const startSilentServer = () => listen(createServer());
export const startDeadServer = () => listen(createServer((socket) => socket.destroy()));

/** An IMAP server that accepts any command and offers no STARTTLS. `heard()` is all that it was sent. */
export const startEavesdropper = async (certificate) => {
  let heard = "";
  const converse = (socket) => {
    socket.on("error", () => {}).write("* OK Ready\r\n");
    socket.on("data", (data) => {
      heard += data;
      socket.write(`* CAPABILITY IMAP4rev1\r\n${String(data).split(" ")[0]} OK Done\r\n`);
    });
  };
  const server = await listen(certificate ? tls.createServer(certificate, converse) : createServer(converse));
  return { ...server, heard: () => heard };
};

/** Makes this process trust the authority `ca` until the test ends. */
export const trustAuthority = (t, ca) => {
  const { createSecureContext } = tls;
  t.mock.method(tls, "createSecureContext", (options) => createSecureContext({ ...options, ca: ca.cert }));
};
