import { once } from "node:events";
import { connect } from "node:net";
import SMTPConnection from "nodemailer/lib/smtp-connection";
import { tlsOptionsFor } from "../core/certificates.js";
import { asciiHost, dialOnly } from "../core/hostGuard.js";

const SECURITY = {
  ssl: { secure: true },
  starttls: { secure: false, requireTLS: true },
  none: { secure: false, ignoreTLS: true },
};

/** nodemailer would look the host up again, so it is handed a socket to the address that the guard checked. */
const dial = async ({ host, port }, { hostGuard, setupMs, signal }) => {
  const addresses = await hostGuard.resolve(host);
  signal?.throwIfAborted();
  const socket = connect({ host: asciiHost(host), port, signal, ...dialOnly(addresses) });
  const timer = setTimeout(() => socket.destroy(new Error("The connection was not accepted")), setupMs);
  await once(socket, "connect").finally(() => clearTimeout(timer));
  return socket;
};

/**
 * Connects, with STARTTLS if asked, and gives `work` the connection's `socket` and a `call(method, …arguments)`
 * that fails when the connection does. The connection is closed afterwards. The certificate is not checked here.
 */
export const withSmtpConnection = async (server, { hostGuard, stallMs, signal }, work) => {
  // Half of the deadline, so that a blocked port is reported as SMTP's fault before the whole call times out.
  const setupMs = stallMs / 2;
  const socket = await dial(server, { hostGuard, setupMs, signal });
  const connection = new SMTPConnection({
    ...SECURITY[server.security],
    connection: socket,
    host: asciiHost(server.host),
    port: server.port,
    tls: tlsOptionsFor(server),
    // The default is this machine's name, which would end up in each message's Received header.
    name: "[127.0.0.1]",
    connectionTimeout: setupMs,
    socketTimeout: stallMs,
  });
  // Stays after the work is done: an error event with no listener would end the process.
  connection.on("error", () => {});

  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      connection.once("error", reject);
      connection.once("end", () => setImmediate(reject, new Error("The connection was closed")));
      connection[method](...args, (error, result) => (error ? reject(error) : resolve(result)));
    });

  try {
    await call("connect");
    // nodemailer has no public way to the TLS socket, which holds the certificate.
    const result = await work({ call, socket: connection._socket });
    connection.quit();
    return result;
  } finally {
    connection.close();
  }
};
