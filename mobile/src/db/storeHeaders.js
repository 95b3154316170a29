import { identityHashOf, identityOf, readHeader } from "../mail/headers.js";
import { loadContext } from "./context.js";
import { linkMessages } from "./links.js";
import { readMessages } from "./messages.js";
import { PLACED_COLUMNS, placeMessages, regroupMessages } from "./regroup.js";
import { insertRows, json, LIST } from "./sql.js";
import { threadNewMessages } from "./threads.js";

const COLUMNS = [
  "id",
  "accountId",
  "identityHash",
  "conversationId",
  "date",
  "subject",
  "envelope",
  ...PLACED_COLUMNS,
];

const nextMessageId = async (db) => {
  const [row] = await db.all("SELECT seq FROM sqlite_sequence WHERE name = 'messages'", []);
  return (row?.seq ?? 0) + 1;
};

/** Stores, threads and groups one page of a folder's headers, none of whose UIDs is stored yet. */
export const storeHeaders = async (db, { id: folderId, accountId, uidValidity }, headers) => {
  const context = await loadContext(db);
  const folder = context.folders.get(folderId);
  const arrivals = headers.map((header) => {
    const message = readHeader(header, `${folderId}/${uidValidity}/${header.uid}`);
    const identity = identityOf(message);
    return { header, message, identity, identityHash: identityHashOf(message, identity) };
  });

  const known = await readMessages(db, `identityHash IN ${LIST} AND accountId = ?`, [
    json(arrivals.map(({ identityHash }) => identityHash)),
    accountId,
  ]);
  const byIdentity = new Map(known.map((message) => [identityOf(message), message]));

  let nextId = await nextMessageId(db);
  const added = [];
  const seenAgain = new Set();
  const copyRows = arrivals.map(
    ({ header: { uid, read = false, starred = false }, message, identity, identityHash }) => {
      if (!byIdentity.has(identity)) {
        byIdentity.set(
          identity,
          Object.assign(message, { id: nextId++, accountId, identityHash, copies: [] }),
        );
        added.push(message);
      }
      const { id, copies } = byIdentity.get(identity);
      if (copies) copies.push({ folder, uid, shownIn: folder, read, starred });
      else seenAgain.add(id);
      return [folderId, uid, id, read, starred];
    },
  );

  await insertRows(db, "copies", ["folderId", "uid", "messageId", "read", "starred"], copyRows);
  await placeMessages(db, context, added);
  await threadNewMessages(db, added);
  await insertRows(
    db,
    "messages",
    COLUMNS,
    added.map((message) => COLUMNS.map((column) => message[column])),
  );
  await linkMessages(db, context, added);
  await regroupMessages(db, [...seenAgain]);
};
