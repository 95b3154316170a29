import assert from "node:assert/strict";

const sorted = (items) => items.map((item) => JSON.stringify(item)).sort();

/** What a database shows, without the ids that depend on the order in which it was filled. */
export const pictureOf = async (db) => {
  const messages = await db.all("SELECT *, envelope ->> 'messageId' AS header FROM messages");
  const labels = new Map(
    messages.map(({ id, header, subject, date }) => [id, `${header} ${subject} ${date}`]),
  );
  const conversations = new Map();
  for (const { id, conversationId } of messages) {
    conversations.set(conversationId, [...(conversations.get(conversationId) ?? []), labels.get(id)].sort());
  }
  const labelled = async (sql) =>
    sorted((await db.all(sql)).map(({ messageId, ...row }) => [labels.get(messageId), row]));
  return {
    conversations: sorted([...conversations.values()]),
    messages: await labelled("SELECT id AS messageId, snippet, marks, direction, needsDetails FROM messages"),
    copies: await labelled(
      "SELECT messageId, path, uid, read, starred FROM copies JOIN folders ON id = folderId",
    ),
    links: await labelled(
      `SELECT messageId, email, marks, name, searchText,
         (SELECT group_concat(folders.path ORDER BY folders.path) FROM placements, json_each(folderIds) JOIN folders ON folders.id = value
          WHERE placements.id = placementId) AS folders
       FROM links JOIN people ON people.id = personId`,
    ),
    attachments: await labelled("SELECT messageId, partId, fileName FROM attachments"),
  };
};

/** The stored counts equal a recount, and no row outlives its message. */
export const assertConsistent = async (db) => {
  assert.deepEqual(
    await db.all("SELECT personId, placementId, marks, count, position FROM tallies ORDER BY 1, 2, 3"),
    await db.all(
      `SELECT personId, placementId, marks, count(*) AS count, max(position) AS position
       FROM links GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`,
    ),
  );
  for (const table of ["copies", "links", "tallies", "threadKeys"]) {
    assert.deepEqual(
      await db.all(`SELECT * FROM ${table} WHERE messageId NOT IN (SELECT id FROM messages)`),
      [],
    );
  }
  assert.deepEqual(await db.all("SELECT id FROM messages WHERE id NOT IN (SELECT messageId FROM links)"), []);
  assert.deepEqual(await db.all("SELECT * FROM links WHERE personId NOT IN (SELECT id FROM people)"), []);
};
