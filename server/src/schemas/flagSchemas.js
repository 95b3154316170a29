import { z } from "zod";
import { LIMITS } from "../../../common/limits.js";
import { folder, uidValidity } from "./fields.js";
import { uids } from "./syncSchemas.js";

const messages = { folder, uidValidity, uids };
const target = z.union([z.object({ path: folder }), z.object({ role: z.enum(["archive", "trash"]) })], {
  error: "A move needs a path, or the role archive or trash",
});

const change = z.discriminatedUnion("action", [
  z.object({ ...messages, action: z.enum(["read", "unread", "star", "unstar", "delete"]) }),
  z.object({ ...messages, action: z.literal("move"), target }),
]);

export const flagsBody = z.object({ changes: z.array(change).max(LIMITS.changesPerRequest) });
