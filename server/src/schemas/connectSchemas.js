import { z } from "zod";
import { address, host, password, port, security, text, username } from "./fields.js";

const MAX_PINS = 50;

const fingerprint = text
  .transform((typed) => typed.replace(/[\s:]/g, "").toUpperCase())
  .refine((hex) => /^[0-9A-F]{64}$/.test(hex), "Not a SHA-256 fingerprint")
  .transform((hex) => hex.match(/../g).join(":"));

const trustedCertificates = z
  .array(z.object({ host, port, fingerprint }))
  .max(MAX_PINS)
  .nullish()
  .transform((pins) => pins ?? []);

const readingAccount = z.object({
  email: address,
  username,
  password,
  imapHost: host,
  imapPort: port,
  imapSecurity: security,
  trustedCertificates,
});

const sendingAccount = readingAccount.extend({ smtpHost: host, smtpPort: port, smtpSecurity: security });

/** An account with no SMTP host is for reading only. */
export const accountSchemaFor = (body) => (body?.smtpHost ? sendingAccount : readingAccount);

export const smtpServerSchema = z.object({ host, port, security, username, password, trustedCertificates });

export const discoverSchema = z.object({ email: address });
