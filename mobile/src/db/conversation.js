import { senderOf } from "../mail/headers.js";
import { personName } from "../mail/names.js";
import { replyRecipients } from "../mail/replies.js";
import { copiesToMove } from "../mail/triage.js";
import { loadContext } from "./context.js";
import { STARRED, UNREAD } from "./marks.js";
import { readMessages, withCopies } from "./messages.js";
import { findPeople } from "./people.js";
import { attachmentsOf } from "./person.js";
import { conversationCondition } from "./scope.js";

const asObject = ([address, name]) => ({ name, address });

const participantsOf = async (db, context, messages) => {
  const byAddress = new Map();
  for (const { envelope, accountId, direction } of messages) {
    const sender = senderOf(envelope);
    for (const party of [sender, ...(envelope.to ?? []), ...(envelope.cc ?? [])]) {
      const [email, name] = party;
      const entry = byAddress.get(email) ?? { email, latestName: "", isMe: false };
      // People's own spelling of their name beats what others call them.
      if (name && (party === sender || !entry.latestName)) entry.latestName = name;
      entry.isMe ||= context.ownAddresses(accountId).has(email) || (party === sender && direction === "out");
      byAddress.set(email, entry);
    }
  }
  const people = await findPeople(db, [...byAddress.keys()]);
  const participants = new Map();
  for (const { email, latestName, isMe } of byAddress.values()) {
    const { personId = null, contactName } = people.get(email) ?? {};
    const name = personName({ email, contactName, latestName });
    if (!participants.has(personId ?? email))
      participants.set(personId ?? email, { personId, name, email, isMe });
  }
  return [...participants.values()];
};

/** Conversation ids change as threads merge and split, so the message that was tapped leads while it exists. */
export const getConversation = async (db, { conversationId = null, messageId = null, scope = {} }) => {
  const context = await loadContext(db);
  const shown = await conversationCondition(db, scope);
  const found = await readMessages(
    db,
    `conversationId = coalesce((SELECT conversationId FROM messages WHERE id = ?), ?) AND ${shown("messages")}`,
    [messageId, conversationId],
  );
  const messages = (await withCopies(db, context, found)).sort((a, b) => a.position - b.position);
  const attachments = new Map(messages.map(({ id }) => [id, []]));
  for (const file of await attachmentsOf(db, [...attachments.keys()]))
    attachments.get(file.messageId).push(file);

  return {
    subject: messages.find(({ subject }) => subject)?.subject ?? "",
    participants: await participantsOf(db, context, messages),
    messages: messages.map((message) => {
      const { id, accountId, envelope, subject, snippet, date, direction, marks, copies } = message;
      return {
        id,
        accountId,
        from: asObject(senderOf(envelope)),
        to: (envelope.to ?? []).map(asObject),
        cc: (envelope.cc ?? []).map(asObject),
        bcc: (envelope.bcc ?? []).map(asObject),
        subject,
        snippet: snippet ?? "",
        date,
        direction,
        isRead: !(marks & UNREAD),
        isStarred: Boolean(marks & STARRED),
        inTrash: copiesToMove("destroy", copies, scope).length > 0,
        canArchive: copiesToMove("archive", copies, scope).length > 0,
        canReply: replyRecipients(message, context.ownAddresses(accountId), false).to.length > 0,
        note: envelope.note ?? null,
        attachments: attachments.get(id),
      };
    }),
  };
};
