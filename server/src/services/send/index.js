import { ApiError } from "../../core/ApiError.js";
import { sendKey } from "../../repositories/sendLedger.js";
import { smtpServerOf } from "../mailServers.js";
import { fileSentCopy, filesItsOwnCopy } from "./sentCopy.js";

/** Sends each message id at most once, whatever is repeated, lost or restarted. */
export const createSender = ({ servers, ledger, log, deadlineMs }) => {
  const running = new Map();

  const deliver = async (key, account, message, mail) => {
    const server = message.smtp ?? smtpServerOf(account);
    if (!server)
      throw new ApiError("bad_request", { field: "smtp", detail: "smtp: This account has no SMTP server" });

    let marking;
    const beforeEnd = () => (marking = ledger.markUncertain(key));
    try {
      const refused = await servers
        .smtpOf(account)
        .send(server, { ...mail.envelope, raw: mail.raw, beforeEnd });
      return { refused: mail.nameRefused(refused), filed: filesItsOwnCopy(account, server) };
    } catch (error) {
      if (marking && error.code !== "maybe_sent") {
        await Promise.allSettled([marking]);
        await ledger.forget(key);
      }
      throw error;
    }
  };

  // The message has gone by now, and an error would say that it had not. The entry on disk still stops a repeat.
  const remember = (key, entry) =>
    ledger.save(key, entry).catch((err) => log.error({ err }, "A send could not be recorded"));

  const file = (account, mail, { justSent }) =>
    fileSentCopy(servers.mailboxOf(account), mail, {
      mayStillAppear: justSent && !servers.isSample(account),
      deadlineMs,
    }).then(
      () => true,
      (err) => {
        log.warn({ err }, "A copy could not be put in Sent");
        return false;
      },
    );

  const sendOnce = async (key, account, message) => {
    const earlier = await ledger.find(key);
    if (earlier && !earlier.delivered && !message.fileOnly)
      throw new ApiError("maybe_sent", { service: "smtp" });
    // An edited message is not what went out, so it must not become the copy in Sent.
    if (earlier?.delivered && (earlier.filed || earlier.revision !== message.revision)) return earlier;

    const entry = {
      delivered: true,
      date: Date.now(),
      revision: message.revision,
      refused: [],
      ...(earlier?.delivered && earlier),
    };
    const { composeMail } = await import("./compose.js");
    const mail = await composeMail(message, entry.date);

    const justSent = !earlier && !message.fileOnly;
    if (justSent) {
      Object.assign(entry, await deliver(key, account, message, mail));
      await remember(key, entry);
    }
    if (!entry.filed) {
      entry.filed = await file(account, mail, { justSent });
      if (entry.filed) await remember(key, entry);
    }
    return entry;
  };

  const send = async (account, message) => {
    const key = sendKey(account, message.id);
    if (!running.has(key)) {
      running.set(
        key,
        sendOnce(key, account, message).finally(() => running.delete(key)),
      );
    }
    const { refused, filed, revision } = await running.get(key);
    return { refused, filed, revision };
  };

  return { send, finish: () => Promise.allSettled(running.values()) };
};
