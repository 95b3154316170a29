import { Router } from "express";
import { flagsBody } from "../schemas/flagSchemas.js";
import { parse } from "./validate.js";

export const flagRoutes = Router();

flagRoutes.post("/flags", async (req, res) => {
  const { mailbox, signal } = res.locals;
  res.json({ results: await mailbox.applyChanges({ ...parse(flagsBody, req.body), signal }) });
});
