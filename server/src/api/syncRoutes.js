import { Router } from "express";
import { detailsBody, syncQuery } from "../schemas/syncSchemas.js";
import { readDetails } from "../services/syncDetails.js";
import { syncFolder } from "../services/syncFolder.js";
import { parse } from "./validate.js";

export const syncRoutes = Router();

syncRoutes.get("/folders", async (_req, res) => {
  const { mailbox, signal } = res.locals;
  res.json({ folders: await mailbox.listFolders({ signal }) });
});

syncRoutes.get("/sync", async (req, res) => {
  const { mailbox, signal } = res.locals;
  res.json(await syncFolder(mailbox, { ...parse(syncQuery, req.query), signal }));
});

syncRoutes.post("/details", async (req, res) => {
  const { mailbox, signal } = res.locals;
  res.json({ details: await readDetails(mailbox, { ...parse(detailsBody, req.body), signal }) });
});
