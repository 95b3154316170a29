import { ApiError } from "../../core/ApiError.js";
import { sendKey } from "../../repositories/sendLedger.js";
import { deliver } from "./deliver.js";
import { fileSentCopy } from "./sentCopy.js";

/** Sends each message id at most once, whatever is repeated, lost or restarted. */
export const createSender = ({ servers, ledger, log, deadlineMs }) => {
  const running = new Map();

  // The message has gone by now, and an error would say that it had not. The entry on disk still stops a repeat.
  const remember = (key, entry) =>
    ledger.save(key, entry).catch((err) => log.error({ err }, "A send could not be recorded"));

  /** Gives the ledger's `entry`, and the `mail` if its copy is still to be filed. */
  const deliverOnce = async (key, account, message) => {
    const earlier = await ledger.find(key);
    if (earlier && !earlier.delivered && !message.fileOnly)
      throw new ApiError("maybe_sent", { service: "smtp" });
    // An edited message is not what went out, so it must not become the copy in Sent.
    if (earlier?.delivered && (earlier.filed || earlier.revision !== message.revision))
      return { entry: earlier };

    const entry = earlier?.delivered
      ? earlier
      : { delivered: true, date: Date.now(), revision: message.revision, refused: [], filed: false };
    const { composeMail } = await import("./compose.js");
    const mail = await composeMail(message, entry.date);

    if (!earlier && !message.fileOnly) {
      Object.assign(entry, await deliver({ servers, ledger }, { key, account, message, mail }));
      await remember(key, entry);
    }
    return { entry, mail: entry.filed ? null : mail };
  };

  const fileOnce = async (key, account, { entry, mail }) => {
    if (!mail) return { entry };
    try {
      await fileSentCopy(servers.mailboxOf(account), mail, {
        mayAppear: !servers.isSample(account),
        deadlineMs,
      });
    } catch (err) {
      log.warn({ err }, "A copy could not be put in Sent");
      return { entry };
    }
    const filed = { ...entry, filed: true };
    await remember(key, filed);
    return { entry: filed };
  };

  const start = (key, account, message) => {
    const delivery = deliverOnce(key, account, message);
    const filing = delivery.then((done) => fileOnce(key, account, done)).finally(() => running.delete(key));
    // A failed delivery is reported through `delivery`.
    filing.catch(() => {});
    running.set(key, { delivery, filing });
    return { delivery, filing };
  };

  /** Answers once the message is delivered, while the copy is still being filed. `fileOnly` waits for that too. */
  const send = async (account, message) => {
    const key = sendKey(account, message.id);
    const { delivery, filing } = running.get(key) ?? start(key, account, message);
    const { refused, filed, revision } = (await (message.fileOnly ? filing : delivery)).entry;
    return { refused, filed, revision };
  };

  const isFiled = async (account, id) => {
    const key = sendKey(account, id);
    await Promise.allSettled([running.get(key)?.filing]);
    return Boolean((await ledger.find(key))?.filed);
  };

  return {
    send,
    isFiled,
    finish: () => Promise.allSettled([...running.values()].map(({ filing }) => filing)),
  };
};
