import { Router } from "express";
import { rateLimit } from "express-rate-limit";
import { ApiError } from "../core/ApiError.js";
import { accountSchemaFor, discoverSchema, smtpServerSchema } from "../schemas/connectSchemas.js";
import { parse } from "./validate.js";

const perClient = (limit) =>
  rateLimit({
    windowMs: 60_000,
    limit,
    legacyHeaders: false,
    // Its checks print a stack trace when a caller sends X-Forwarded-For, which anyone can.
    validate: false,
    handler: (req, _res, next) =>
      next(new ApiError("rate_limited", { retryAfterMs: Math.max(0, req.rateLimit.resetTime - Date.now()) })),
  });

const accountIn = ({ body }) => parse(accountSchemaFor(body), body);

/** The routes that need no token. */
export const connectRoutes = ({ config, connect, discover, sessions }) => {
  // Counted apart, so that look-ups made while typing never use up the attempts to connect.
  const lookUps = perClient(config.rateLimitPerMinute);
  const logins = perClient(config.rateLimitPerMinute);

  return Router()
    .post("/connect/discover", lookUps, async (req, res) => {
      res.json(await discover(parse(discoverSchema, req.body).email, res.locals.signal));
    })
    .post("/connect/test", logins, async (req, res) => {
      await connect.testAccount(accountIn(req), res.locals.signal);
      res.json({ ok: true });
    })
    .post("/connect/smtp", logins, async (req, res) => {
      await connect.testSmtp(parse(smtpServerSchema, req.body), res.locals.signal);
      res.json({ ok: true });
    })
    .post("/sessions", logins, async (req, res) => {
      const account = accountIn(req);
      await connect.testImap(account, res.locals.signal);
      res.json({ token: await sessions.create(account) });
    });
};
