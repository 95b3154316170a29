import { Router } from "express";
import { ApiError } from "../core/ApiError.js";
import { messageSchema, sendIdSchema } from "../schemas/sendSchemas.js";
import { uploadBudget } from "./uploadBudget.js";
import { parse } from "./validate.js";

export const sendRoutes = ({ sender }) =>
  Router()
    .get("/send/:id", async (req, res) => {
      res.json({ filed: await sender.isFiled(res.locals.account, parse(sendIdSchema, req.params).id) });
    })
    .post("/send", uploadBudget(), async (req, res) => {
      const { readUpload } = await import("./upload.js");
      const upload = await readUpload(req, res);
      const message = parse(messageSchema, upload.message);
      if (upload.files.length !== message.attachments.length) {
        throw new ApiError("bad_request", {
          field: "files",
          detail: "files: Expected one for each attachment",
        });
      }

      // A timeout promises that nothing was delivered, so from here only the send itself may say how it went.
      res.locals.signal.throwIfAborted();
      res.locals.deadline.lift();
      const attachments = message.attachments.map((entry, index) => ({
        ...entry,
        bytes: upload.files[index],
      }));
      res.json(await sender.send(res.locals.account, { ...message, attachments }));
    });
