import { LIMITS } from "../../../../common/limits.js";
import { ApiError } from "../../core/ApiError.js";
import { Client } from "./Client.js";
import { loginError } from "./errors.js";

/** A logged-in connection to an address that the host guard has checked. */
export const dial = async ({ account, hostGuard, signal }) => {
  const client = new Client(account, await hostGuard.resolve(account.imapHost));
  const giveUp = () => {
    client.fault ??= new ApiError("timeout");
    client.close();
  };
  const deadline = setTimeout(giveUp, LIMITS.deadlineMs);
  signal.addEventListener("abort", giveUp);
  if (signal.aborted) giveUp();
  try {
    await client.connect();
    return client;
  } catch (error) {
    client.close();
    throw loginError(error, client, account.imapHost);
  } finally {
    clearTimeout(deadline);
    signal.removeEventListener("abort", giveUp);
  }
};
