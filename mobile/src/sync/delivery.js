import { getIdentity } from "../db/identities.js";
import { attachedBytes, outgoingMessage } from "../mail/drafts.js";
import { MailError } from "./errors.js";
import { fileKeys } from "./fileKeys.js";
import { secretKeys } from "./sessions.js";
import { smtpServerFor } from "./settings.js";

// Time for the upload on a poor mobile link, on top of the usual deadline.
const SLOWEST_BYTES_PER_MS = 20;

/** One `POST /send` for an outbox entry. For one that is sent already, it only makes sure of the copy in Sent. */
export const deliver = async ({ store, sessions, secrets, files }, content, entry, signal) => {
  const { draft } = entry;
  if (entry.state === "sent") {
    const answer = await sessions.call(entry.accountId, `/send/${entry.sendId}`, { signal });
    if (answer.filed) return answer;
  }
  const identity = await store.read((db) => getIdentity(db, draft.identityId));
  if (!identity) throw new MailError("identity_missing");

  const message = {
    ...outgoingMessage(draft, identity),
    id: entry.sendId,
    revision: entry.revision,
    fileOnly: entry.state === "sent",
  };
  if (identity.smtpMode === "custom") {
    const password = await secrets.get(secretKeys.smtpPassword(identity.id));
    if (!password) throw new MailError("auth_failed", { detail: "Enter the alias's SMTP password again." });
    message.smtp = smtpServerFor(identity, password);
  }

  const form = new FormData();
  form.append("message", JSON.stringify(message));
  for (const attachment of draft.attachments) {
    const key = fileKeys.draftFile(draft.id, attachment.id);
    const stored = await (attachment.partId ? content.fetchTo(attachment, key) : files.find(key)).catch(
      (error) => {
        if (error.code !== "message_missing") throw error;
      },
    );
    if (!stored) throw new MailError("file_missing", { detail: attachment.fileName });
    form.append("files", await files.formPart({ key, mimeType: attachment.mimeType }));
  }
  const extraMs = (attachedBytes(draft) + message.html.length) / SLOWEST_BYTES_PER_MS;
  return sessions.call(entry.accountId, "/send", { form, extraMs, signal });
};
