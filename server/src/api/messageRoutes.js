import { once } from "node:events";
import { Router } from "express";
import { messageLocationSchema, partLocationSchema } from "../schemas/messageSchemas.js";
import { parse } from "./validate.js";

// The sender chose these bytes, so a browser must never treat them as a page or a script of this origin.
const DOWNLOAD_HEADERS = {
  "Content-Type": "application/octet-stream",
  "Content-Disposition": "attachment",
  "X-Content-Type-Options": "nosniff",
  "Cache-Control": "no-store, no-transform",
};

const locate = (schema, req, res) => ({
  ...parse(schema, { ...req.query, ...req.params }),
  signal: res.locals.signal,
});

// The sanitiser and sharp are loaded on first use: a backend that only syncs never pays for them.
export const messageRoutes = Router()
  .get("/messages/:uid", async (req, res) => {
    const location = locate(messageLocationSchema, req, res);
    const { readBody } = await import("../services/content/body.js");
    res.json(await readBody(res.locals.mailbox, location));
  })
  .get("/thumbnails/:partId", async (req, res) => {
    const location = locate(partLocationSchema, req, res);
    const { makeThumbnail } = await import("../services/content/thumbnail.js");
    const jpeg = await makeThumbnail(res.locals.mailbox, location);
    res.type("jpeg").send(jpeg);
  })
  .get("/attachments/:partId", async (req, res) => {
    const { mailbox, deadline, signal } = res.locals;
    // Not `pipeline`: it would cut the connection on a failure before the first byte, which can still be explained.
    for await (const chunk of await mailbox.openPart(locate(partLocationSchema, req, res))) {
      if (!res.headersSent) res.set(DOWNLOAD_HEADERS);
      deadline.extend();
      if (!res.write(chunk)) await once(res, "drain", { signal });
    }
    res.end();
  });
