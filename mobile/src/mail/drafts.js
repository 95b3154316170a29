import { LIMITS } from "../../../common/limits.js";
import { readRecipients } from "./addresses.js";
import { textToHtml } from "./html.js";
import { oneLine } from "./text.js";

const RECIPIENT_FIELDS = ["to", "cc", "bcc"];

export const attachedBytes = (draft) =>
  draft.attachments.reduce((sum, file) => sum + (file.sizeBytes ?? 0), 0);

/** What stops a draft from being sent, by field. */
export const draftProblems = (draft) => {
  const problems = {};
  let count = 0;
  for (const field of RECIPIENT_FIELDS) {
    const { recipients, invalid } = readRecipients(draft[field]);
    count += recipients.length + invalid.length;
    if (invalid.length) problems[field] = `“${invalid[0]}” is not an email address`;
  }
  if (count === 0) problems.to = "Add at least one recipient";
  if (count > LIMITS.recipients) problems.to = `A message can have at most ${LIMITS.recipients} recipients`;
  if (draft.subject.length > LIMITS.subjectLength) {
    problems.subject = `A subject can have at most ${LIMITS.subjectLength} characters`;
  }
  if (draft.attachments.length > LIMITS.attachmentCount) {
    problems.attachments = `A message can have at most ${LIMITS.attachmentCount} attachments`;
  }
  if (attachedBytes(draft) > LIMITS.attachmentTotalBytes) {
    problems.attachments = `Attachments may total at most ${LIMITS.attachmentTotalBytes / 2 ** 20} MB`;
  }
  return problems;
};

/** A valid draft as `POST /send` takes it. An address typed twice stays in the first field that has it. */
export const outgoingMessage = (draft, identity) => {
  const seen = new Set();
  const recipientsOf = (field) =>
    readRecipients(draft[field]).recipients.filter(({ address }) => !seen.has(address) && seen.add(address));
  const signature = identity.signature ? `<div><br>-- <br>${textToHtml(identity.signature)}</div>` : "";
  return {
    from: { name: identity.name, address: identity.email },
    ...Object.fromEntries(RECIPIENT_FIELDS.map((field) => [field, recipientsOf(field)])),
    subject: oneLine(draft.subject),
    html: `<div>${draft.bodyHtml}</div>${signature}${draft.quoteHtml}`,
    inReplyTo: draft.inReplyTo ?? undefined,
    references: draft.references,
    attachments: draft.attachments.map(({ fileName, mimeType }) => ({ fileName, mimeType })),
  };
};
