import { Router } from "express";

export const sessionRoutes = ({ sessions }) =>
  Router().delete("/sessions", async (_req, res) => {
    await sessions.remove(res.locals.token);
    // The session that replaces this one shares its connections, and may be syncing. Idle ones close by themselves.
    if (res.locals.isAlone()) await res.locals.mailbox.close();
    res.status(204).end();
  });
