import { z } from "zod";
import {
  SECURITY_MODES,
  cleanAddress,
  cleanHost,
  cleanPort,
  cleanText,
  isAddress,
  isHost,
  isPort,
} from "../../../common/inputRules.js";
import { LIMITS } from "../../../common/limits.js";

export const text = z.string().max(LIMITS.fieldLength);

/** Text that goes into an IMAP or SMTP command, where a line break would start another. */
const line = text.min(1, "Required").regex(/^[^\0\r\n]*$/, "Must be on one line");

/** Takes a number, or its digits as they come in a URL. */
export const wholeNumber = (min, max) =>
  z.preprocess(
    (value) => (typeof value === "string" && /^\d+$/.test(value) ? Number(value) : value),
    z.number().int().min(min).max(max),
  );

export const MAX_UID = 2 ** 32 - 1;

export const folder = line;
export const uid = wholeNumber(1, MAX_UID);
// Wider than the RFC's non-zero 32 bits: the value is only compared, so an odd one need not stop a sync.
export const uidValidity = wholeNumber(0, Number.MAX_SAFE_INTEGER);

export const address = text.transform(cleanAddress).refine(isAddress, "Not an email address");
export const host = text.transform(cleanHost).refine(isHost, "Not a host name or IP address");
export const port = z.preprocess(cleanPort, z.any().refine(isPort, "Not a port from 1 to 65535"));
export const security = text
  .transform((typed) => cleanText(typed).toLowerCase())
  .pipe(z.enum(SECURITY_MODES));
// Never checked as an address: Exchange takes DOMAIN\user and you@example.com\shared@example.com.
export const username = text.transform(cleanText).pipe(line);
export const password = line;
