/** Typed account and alias settings, cleaned into what is stored. The forms and the backend check them. */
import { cleanAddress, cleanHost, cleanPort, cleanText } from "../../../common/inputRules.js";
import { oneLine } from "../mail/text.js";

const smtpServerOf = ({ smtpHost, smtpPort, smtpSecurity }) => ({
  smtpHost: cleanHost(smtpHost) || null,
  smtpPort: cleanPort(smtpPort) || null,
  smtpSecurity: cleanText(smtpSecurity).toLowerCase() || null,
});

export const accountSettingsOf = (form) => ({
  email: cleanAddress(form.email),
  displayName: oneLine(form.displayName),
  username: cleanText(form.username) || cleanAddress(form.email),
  imapHost: cleanHost(form.imapHost),
  imapPort: cleanPort(form.imapPort),
  imapSecurity: cleanText(form.imapSecurity).toLowerCase(),
  ...smtpServerOf(form),
  trustedCertificates: latestPins(form.trustedCertificates),
});

export const identitySettingsOf = (form) => ({
  name: oneLine(form.name),
  email: cleanAddress(form.email),
  signature: (form.signature ?? "").trim(),
  smtpMode: form.smtpMode ?? "account",
  ...smtpServerOf(form),
  smtpUser: cleanText(form.smtpUser) || cleanAddress(form.email),
  trustedCertificates: latestPins(form.trustedCertificates),
});

/** One certificate for each host and port: trusting a new one ends the trust in the old. */
export const latestPins = (certificates = []) => [
  ...new Map(
    certificates.map(({ host, port, fingerprint }) => [`${host} ${port}`, { host, port, fingerprint }]),
  ).values(),
];

export const isSameMailbox = (a, b) =>
  a.imapHost === b.imapHost && a.username.toLowerCase() === b.username.toLowerCase();

export const smtpServerFor = (identity, password) => ({
  host: identity.smtpHost,
  port: identity.smtpPort,
  security: identity.smtpSecurity,
  username: identity.smtpUser,
  password,
  trustedCertificates: identity.trustedCertificates,
});
