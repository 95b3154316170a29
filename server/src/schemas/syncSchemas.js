import { z } from "zod";
import { LIMITS } from "../../../common/limits.js";
import { MAX_UID, folder, text, uid, uidValidity, wholeNumber } from "./fields.js";

/** Ascending and without repeats, as the mailboxes take them. */
export const uids = z
  .array(uid)
  .max(LIMITS.uidsPerRequest)
  .transform((list) => [...new Set(list)].sort((a, b) => a - b));

const uidRange = z
  .string()
  .regex(/^\d{1,10}:\d{1,10}$/, "Must be first:last")
  .transform((range) => range.split(":").map(Number))
  .transform((ends) => ({ first: Math.min(...ends), last: Math.max(...ends) }));

export const syncQuery = z.object({
  folder,
  uidValidity: uidValidity.optional(),
  sinceUid: wholeNumber(0, MAX_UID).default(0),
  beforeUid: wholeNumber(1, MAX_UID + 1).optional(),
  limit: wholeNumber(0, LIMITS.pageMessages).default(100),
  state: text.optional(),
  recheck: uidRange.optional(),
});

export const detailsBody = z.object({ folder, uidValidity, uids });
