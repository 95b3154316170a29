import { setTimeout as sleep } from "node:timers/promises";
import { isMicrosoftHost } from "../../core/microsoft.js";

const GOOGLE_SMTP = ["smtp.gmail.com", "smtp.googlemail.com"];
const PAUSES_MS = [0, 500, 1000, 2000];
const SLOWEST_BYTES_PER_MS = 100;

/** Google and Microsoft always file a copy, but in the mailbox that logged in, which for an alias may be another. */
export const filesItsOwnCopy = (account, { host, username }) =>
  (GOOGLE_SMTP.includes(host) || isMicrosoftHost(host)) &&
  username.toLowerCase() === account.username.toLowerCase();

/** Other providers, such as Zoho, also file a copy without saying so, a moment after the send. So look first. */
export const fileSentCopy = async (mailbox, mail, { mayAppear, deadlineMs }) => {
  for (const pause of mayAppear ? PAUSES_MS : [0]) {
    await sleep(pause);
    if (await mailbox.hasSent({ messageId: mail.messageId, signal: AbortSignal.timeout(deadlineMs) })) return;
  }
  const raw = mail.sentCopy();
  const signal = AbortSignal.timeout(deadlineMs + Math.ceil(raw.length / SLOWEST_BYTES_PER_MS));
  await mailbox.appendSent({ raw, signal });
};
