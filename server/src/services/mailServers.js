import { domainOf } from "../../../common/inputRules.js";
import { createImapMailboxes } from "../mailbox/imap/index.js";
import { createRelay } from "../mailbox/relay.js";
import { createSmtp } from "../mailbox/smtp.js";

const ICLOUD_SMTP = "smtp.mail.me.com";

/** The account's own SMTP server, or null if it is for reading only. */
export const smtpServerOf = (account) => {
  const { email, username, password, smtpHost, smtpPort, smtpSecurity, trustedCertificates } = account;
  if (!smtpHost) return null;
  // iCloud takes the local part for IMAP, but the full address for SMTP.
  const login = smtpHost === ICLOUD_SMTP && !username.includes("@") ? email : username;
  return {
    host: smtpHost,
    port: smtpPort,
    security: smtpSecurity,
    username: login,
    password,
    trustedCertificates,
  };
};

/** Chooses between real servers and the stand-in `sample`. */
export const createMailServers = ({ hostGuard, log, stallMs, sample }) => {
  const imap = createImapMailboxes({ hostGuard, log });
  const smtp = createSmtp({ hostGuard, stallMs });
  const isSample = (account) => Boolean(sample?.handles(account));
  const isSampleHost = (host) => Boolean(sample) && `.${host}`.endsWith(`.${domainOf(sample.login.email)}`);

  return {
    isSample,
    mailboxOf: (account) => (isSample(account) ? sample : imap).open(account),
    smtpOf: (account) => (isSample(account) ? createRelay(sample, account) : smtp),
    smtpAt: (host) => (isSampleHost(host) ? createRelay(sample) : smtp),
    close: () => imap.close(),
  };
};
