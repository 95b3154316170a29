import { z } from "zod";
import { folder, text, uid, uidValidity } from "./fields.js";

export const messageLocationSchema = z.object({ folder, uidValidity, uid });

export const partLocationSchema = messageLocationSchema.extend({
  partId: text.regex(/^[1-9]\d*(\.[1-9]\d*)*$/, "Not a part number such as 2 or 1.3"),
});
