import { oneLine } from "../mail/text.js";
import { HAS_ATTACHMENTS } from "./marks.js";
import { regroupMessages } from "./regroup.js";
import { insertRows, json, LIST, readRows, updateRows } from "./sql.js";

const NEEDS_DETAILS = "FROM messages WHERE needsDetails AND sourceFolderId = ?";

/** The newest UIDs below `beforeUid` whose snippet and attachments are not in yet. */
export const uidsNeedingDetails = async (db, folderId, beforeUid, limit) => {
  const rows = await readRows(
    db,
    "sourceUid",
    `FROM (SELECT sourceUid ${NEEDS_DETAILS} AND sourceUid < ? ORDER BY sourceUid DESC LIMIT ?)`,
    [folderId, beforeUid, limit],
  );
  return rows.flat().sort((a, b) => a - b);
};

/** Of these messages, the ones without details, as a map from folder id to UIDs. */
export const sourcesNeedingDetails = async (db, messageIds) =>
  new Map(
    await readRows(
      db,
      "sourceFolderId, json(uids)",
      `FROM (SELECT sourceFolderId, json_group_array(sourceUid) AS uids FROM messages
             WHERE id IN ${LIST} AND needsDetails GROUP BY sourceFolderId)`,
      [json(messageIds)],
    ),
  );

export const storeDetails = async (db, folderId, details) => {
  const byUid = new Map(details.map((detail) => [detail.uid, detail]));
  const waiting = await readRows(db, "id, sourceUid", `${NEEDS_DETAILS} AND sourceUid IN ${LIST}`, [
    folderId,
    json([...byUid.keys()]),
  ]);
  const ids = waiting.map(([id]) => id);
  const messageRows = [];
  const attachmentRows = [];
  for (const [id, uid] of waiting) {
    const { snippet, attachments = [] } = byUid.get(uid);
    messageRows.push([id, oneLine(snippet), attachments.length ? HAS_ATTACHMENTS : 0, 0]);
    attachments.forEach(({ partId, fileName, mimeType, sizeBytes }, ordinal) =>
      attachmentRows.push([id, ordinal, partId, oneLine(fileName), mimeType, sizeBytes ?? 0]),
    );
  }
  await db.run(`DELETE FROM attachments WHERE messageId IN ${LIST}`, [json(ids)]);
  await insertRows(
    db,
    "attachments",
    ["messageId", "ordinal", "partId", "fileName", "mimeType", "sizeBytes"],
    attachmentRows,
  );
  await updateRows(db, "messages", ["id"], ["snippet", "marks", "needsDetails"], messageRows);
  await regroupMessages(db, ids);
};
