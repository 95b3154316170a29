/** Asks whether a server speaks IMAP or SMTP over TLS, and whether its certificate is `trusted`. No login is tried. */
import { ImapFlow } from "imapflow";
import { tlsOptionsFor } from "../core/certificates.js";
import { dialOnly } from "../core/hostGuard.js";
import { withSmtpConnection } from "./smtpConnection.js";

const SMTP_STALL_MS = 20_000;

/** imapflow reaches `authenticate` only after the greeting and any STARTTLS, which is all that is wanted here. */
class ImapProbe extends ImapFlow {
  async authenticate() {
    this.found = this.secureConnection ? { trusted: this.socket.authorized } : null;
    throw new Error("A probe does not log in");
  }
}

const probeImap = async ({ host, port, security }, { hostGuard, signal }) => {
  const addresses = await hostGuard.resolve(host);
  signal.throwIfAborted();
  const client = new ImapProbe({
    host,
    port,
    ...(security === "ssl" ? { secure: true } : { secure: false, doSTARTTLS: true }),
    tls: { ...tlsOptionsFor({ host }), ...dialOnly(addresses), signal },
    logger: false,
  });
  client.on("error", () => {});
  await client.connect().catch(() => client.close());
  return client.found ?? null;
};

const probeSmtp = (server, { hostGuard, signal }) =>
  withSmtpConnection(server, { hostGuard, signal, stallMs: SMTP_STALL_MS }, ({ socket }) => ({
    trusted: socket.authorized,
  }));

export const PROBES = { imap: probeImap, smtp: probeSmtp };
