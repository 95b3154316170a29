import { json, LIST, readRows } from "./sql.js";

/** Maps each address to `{ addressId, personId, contactName }`, adding the ones not seen before. */
export const peopleFor = async (db, addresses) => {
  const list = json(addresses);
  await db.run(
    "INSERT INTO people (email) SELECT value FROM json_each(?) WHERE value NOT IN (SELECT email FROM people)",
    [list],
  );
  return findPeople(db, addresses);
};

export const findPeople = async (db, addresses) => {
  const rows = await readRows(
    db,
    "list.key, people.id, coalesce(mergedInto, people.id), contactName",
    "FROM json_each(?) AS list CROSS JOIN people ON email = list.value",
    [json(addresses)],
  );
  return new Map(
    rows.map(([index, addressId, personId, contactName]) => [
      addresses[index],
      { addressId, personId, contactName },
    ]),
  );
};

/** Drops the addresses among `ids` that no mail and no contact mentions any more. */
export const forgetUnusedPeople = (db, ids) =>
  db.run(
    `DELETE FROM people WHERE id IN ${LIST} AND contactName IS NULL AND id NOT IN (SELECT personId FROM tallies)`,
    [json(ids)],
  );
