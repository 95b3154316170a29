import { ApiError } from "../../core/ApiError.js";
import { smtpServerOf } from "../mailServers.js";
import { filesItsOwnCopy } from "./sentCopy.js";

/** Hands the mail to SMTP. The ledger says "uncertain" from just before delivery is possible, until a refusal. */
export const deliver = async ({ servers, ledger }, { key, account, message, mail }) => {
  const server = message.smtp ?? smtpServerOf(account);
  if (!server) {
    throw new ApiError("bad_request", { field: "smtp", detail: "smtp: This account has no SMTP server" });
  }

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
