import { addressBookOf } from "../mail/contacts.js";
import { forgetUnusedPeople, peopleFor } from "./people.js";
import { markStale } from "./regroup.js";
import { json, LIST, readRows, updateRows } from "./sql.js";

/** Makes people follow the address book. Returns whether anything changed; the mail concerned is then stale. */
export const applyContacts = async (db, contacts) => {
  const book = addressBookOf(contacts);
  const before = await readRows(
    db,
    "email, id, mergedInto, contactName",
    "FROM people WHERE contactName IS NOT NULL",
    [],
  );
  const people = await peopleFor(db, [...new Set([...book.keys(), ...before.map(([email]) => email)])]);

  const rows = [];
  const affected = [];
  for (const [email, { addressId, personId, contactName }] of people) {
    const { name = null, primary = email } = book.get(email) ?? {};
    const primaryId = people.get(primary).addressId;
    if (name === contactName && primaryId === personId) continue;
    rows.push([addressId, name, primaryId === addressId ? null : primaryId]);
    affected.push(personId);
  }
  if (!rows.length) return false;

  await updateRows(db, "people", ["id"], ["contactName", "mergedInto"], rows);
  await markStale(db, `id IN (SELECT messageId FROM links WHERE personId IN ${LIST})`, [json(affected)]);
  await forgetUnusedPeople(
    db,
    rows.map(([id]) => id),
  );
  return true;
};
