import { z } from "zod";
import { cleanText, isAddress } from "../../../common/inputRules.js";
import { LIMITS } from "../../../common/limits.js";
import { smtpServerSchema } from "./connectSchemas.js";
import { text } from "./fields.js";

const FALLBACK_TYPE = "application/octet-stream";

const oneLine = (value) => (value ?? "").replace(/[\p{Cc}\u2028\u2029]+/gu, " ").trim();
const listOf = (entry, max) =>
  z
    .array(entry)
    .max(max)
    .nullish()
    .transform((list) => list ?? []);

const person = z.object({
  name: text.nullish().transform(oneLine),
  // Capitals are kept: the reply addresses of ticket systems hold tokens in which they matter.
  address: text.transform(cleanText).refine(isAddress, "Not an email address"),
});
const people = listOf(person, LIMITS.recipients);

const messageId = text.nullish().transform((id) => (id ?? "").replace(/[\s\p{Cc}<>]/gu, ""));

const attachment = z.object({
  fileName: text.transform((name) => oneLine(name) || "attachment"),
  // nodemailer would treat a file that claims to be multipart as a container, and lose its bytes.
  mimeType: text
    .nullish()
    .transform(
      (type) => /^(?!multipart\/)[\w.+-]+\/[\w.+-]+(?=$|[\s;])/i.exec(type ?? "")?.[0] ?? FALLBACK_TYPE,
    ),
});

const sendId = z.guid().toLowerCase();

export const sendIdSchema = z.object({ id: sendId });

export const messageSchema = z
  .object({
    id: sendId,
    revision: z.number().int().min(0).default(0),
    fileOnly: z.boolean().default(false),
    from: person,
    to: people,
    cc: people,
    bcc: people,
    subject: z.string().max(LIMITS.subjectLength).nullish().transform(oneLine),
    html: z.string(),
    inReplyTo: messageId,
    references: listOf(messageId, LIMITS.referencesKept + 1).transform((ids) => ids.filter(Boolean)),
    attachments: listOf(attachment, LIMITS.attachmentCount),
    smtp: smtpServerSchema.nullish(),
  })
  .superRefine(({ to, cc, bcc }, context) => {
    const count = to.length + cc.length + bcc.length;
    if (count === 0) context.addIssue({ code: "custom", path: ["to"], message: "No recipient" });
    if (count > LIMITS.recipients) {
      context.addIssue({ code: "too_big", origin: "array", maximum: LIMITS.recipients, path: ["to"] });
    }
  });
