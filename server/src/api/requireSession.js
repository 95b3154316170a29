import { ApiError } from "../core/ApiError.js";

export const requireSession =
  ({ sessions, servers }) =>
  async (req, res, next) => {
    const token = /^Bearer +([\w-]{1,100})$/i.exec(req.get("Authorization") ?? "")?.[1];
    const account = token && (await sessions.find(token));
    if (!account) throw new ApiError("session_invalid");

    Object.assign(res.locals, { token, account, mailbox: servers.mailboxOf(account) });
    next();
  };
