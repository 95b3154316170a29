import { scopeCondition } from "../../mobile/src/db/scope.js";
import { readAllPages } from "./device.js";

/** Every row of People for "All accounts", with the number of conversations that its Person screen lists. */
export const peopleReport = async ({ client, database }) => {
  const rows = await readAllPages(client.people.list);
  const inScope = await scopeCondition(database, {});
  const counts = await database.all(
    `SELECT personId, count(DISTINCT conversationId) AS conversations
     FROM links JOIN messages ON id = messageId WHERE ${inScope("links")} GROUP BY personId`,
  );
  const conversations = new Map(counts.map((row) => [row.personId, row.conversations]));
  return rows.map(
    ({ personId, email, name, messages, unread, subject, snippet, lastMessageAt, hasAttachments }) => ({
      email,
      name,
      messages,
      unread,
      conversations: conversations.get(personId),
      subject,
      snippet,
      lastMessageAt: new Date(lastMessageAt).toISOString(),
      hasAttachments,
    }),
  );
};
