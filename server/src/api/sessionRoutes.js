import { Router } from "express";

export const sessionRoutes = ({ sessions }) =>
  Router().delete("/sessions", async (_req, res) => {
    await sessions.remove(res.locals.token);
    await res.locals.mailbox.close();
    res.status(204).end();
  });
