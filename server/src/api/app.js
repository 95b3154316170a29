import { constants } from "node:zlib";
import compression from "compression";
import cors from "cors";
import express from "express";
import { LIMITS } from "../../../common/limits.js";
import { connectRoutes } from "./connectRoutes.js";
import { deadline } from "./deadline.js";
import { answerErrors, notFound } from "./errors.js";
import { flagRoutes } from "./flagRoutes.js";
import { messageRoutes } from "./messageRoutes.js";
import { requestLog } from "./requestLog.js";
import { requireSession } from "./requireSession.js";
import { sendRoutes } from "./sendRoutes.js";
import { sessionRoutes } from "./sessionRoutes.js";
import { syncRoutes } from "./syncRoutes.js";
import { webApp } from "./webApp.js";

const TOKEN_PATHS = [
  "/sessions",
  "/folders",
  "/sync",
  "/details",
  "/flags",
  "/messages",
  "/attachments",
  "/thumbnails",
  "/send",
];
const API_PATHS = ["/health", "/connect", ...TOKEN_PATHS];

// Any origin may call: a token is sent by hand, so a browser adds nothing that another site could borrow.
const CORS = {
  methods: ["GET", "POST", "DELETE"],
  allowedHeaders: ["Authorization", "Content-Type", "X-Account"],
  maxAge: 86_400,
};

const FAST_COMPRESSION = { level: 3, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } } };

const noStore = (_req, res, next) => {
  res.set("Cache-Control", "no-store");
  next();
};

export const createApp = (parts) => {
  const { config, log, webDir } = parts;
  const app = express().disable("x-powered-by").disable("etag").set("trust proxy", config.trustProxy);

  app.use(compression(FAST_COMPRESSION));
  app.use(API_PATHS, cors(CORS), noStore, requestLog(log), deadline(config.deadlineMs));
  app.use(express.json({ limit: LIMITS.requestBytes }));

  app.get("/health", (_req, res) => res.json({ ok: true }));
  app.use(connectRoutes(parts));
  app.use(TOKEN_PATHS, requireSession(parts));
  app.use(sessionRoutes(parts), syncRoutes, flagRoutes, messageRoutes, sendRoutes(parts));

  if (webDir) app.use(webApp(webDir));
  return app.use(notFound, answerErrors(log));
};
