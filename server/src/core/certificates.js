/**
 * The one certificate rule for IMAP and SMTP: a trusted authority and the right name, or the fingerprint that
 * the user trusted for this host and port. Node has no hook that can accept a pinned certificate during the
 * handshake, so the handshake always completes and `checkCertificate` must run before any login.
 *
 * Give the library `tls: tlsOptionsFor(server)`. Then, unless security is "none", call
 * `checkCertificate(socket, server)`: with imapflow at the start of an overridden `authenticate()`, and with
 * nodemailer's SMTPConnection between `connect()` and `login()`. Both points come after STARTTLS.
 */
import { isIP } from "node:net";
import { ApiError } from "./ApiError.js";
import { asciiHost } from "./hostGuard.js";

export const tlsOptionsFor = ({ host }) => {
  const name = asciiHost(host);
  return { rejectUnauthorized: false, ...(!isIP(name) && { servername: name }) };
};

const describeName = (name = {}) => [name.CN, name.O].flat().filter(Boolean).join(", ");

const describeFault = (code, host) => {
  if (code === "ERR_TLS_CERT_ALTNAME_INVALID") return `It was not issued for ${host}`;
  if (code === "CERT_HAS_EXPIRED") return "It has expired";
  if (code === "CERT_NOT_YET_VALID") return "It is not valid yet";
  if (code === "DEPTH_ZERO_SELF_SIGNED_CERT") return "It is self-signed";
  return "It was not issued by a known authority";
};

export const checkCertificate = (socket, { host, port, trustedCertificates = [] }) => {
  const { subject, subjectaltname, issuer, fingerprint256 } = socket.getPeerCertificate?.() ?? {};
  if (!fingerprint256) throw new ApiError("tls_failed");
  if (socket.authorized) return;

  const pins = trustedCertificates.filter((pin) => pin.host === host && pin.port === port);
  if (pins.some((pin) => pin.fingerprint === fingerprint256)) return;

  throw new ApiError("certificate_untrusted", {
    detail: describeFault(socket.authorizationError, host),
    certificate: {
      host,
      port,
      subject: describeName(subject) || (subjectaltname ?? ""),
      issuer: describeName(issuer),
      fingerprint: fingerprint256,
      changed: pins.length > 0,
    },
  });
};
