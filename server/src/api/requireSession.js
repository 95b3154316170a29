import { ApiError } from "../core/ApiError.js";

/** Sets `token`, `account` and `mailbox` on `res.locals`, and `isAlone()`: no other call is using that mailbox. */
export const requireSession = ({ sessions, servers }) => {
  const calls = new Map();

  const isAlone = (own, { imapHost, username }) =>
    [...calls].every(
      ([res, other]) => res === own || other.imapHost !== imapHost || other.username !== username,
    );

  return async (req, res, next) => {
    const token = /^Bearer +([\w-]{1,100})$/i.exec(req.get("Authorization") ?? "")?.[1];
    const account = token && (await sessions.find(token));
    if (!account) throw new ApiError("session_invalid");
    res.locals.signal.throwIfAborted();

    calls.set(res, account);
    res.on("close", () => calls.delete(res));
    Object.assign(res.locals, {
      token,
      account,
      mailbox: servers.mailboxOf(account),
      isAlone: () => isAlone(res, account),
    });
    next();
  };
};
