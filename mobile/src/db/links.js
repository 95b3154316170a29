import { partiesOf } from "../mail/grouping.js";
import { foldText } from "../mail/text.js";
import { NAMED, ONLY_COPIED } from "./marks.js";
import { peopleFor } from "./people.js";
import { insertRows, json, rowsOf } from "./sql.js";

const COLUMNS = ["position", "messageId", "personId", "placementId", "marks", "name", "searchText"];

/** Files placed messages under their people. The tallies follow by trigger. */
export const linkMessages = async (db, context, messages) => {
  const addresses = new Set();
  const parties = messages.map(({ envelope, direction, accountId }) => {
    const found = partiesOf(envelope, direction, context.ownAddresses(accountId));
    for (const [address] of found.owners) addresses.add(address);
    for (const [address] of found.copied) addresses.add(address);
    return found;
  });
  const people = await peopleFor(db, [...addresses]);

  const rows = [];
  messages.forEach(({ id, position, placementId, marks, subject, snippet }, index) => {
    const linked = new Set();
    const link = ([address, name], copied) => {
      const { personId, contactName } = people.get(address);
      if (linked.has(personId)) return;
      linked.add(personId);
      const words = copied
        ? null
        : foldText(`${contactName ?? ""} ${name} ${address} ${subject} ${snippet ?? ""}`);
      const linkMarks = marks | (copied ? ONLY_COPIED : 0) | (name ? NAMED : 0);
      rows.push([position, id, personId, placementId, linkMarks, name, words]);
    };
    for (const party of parties[index].owners) link(party, false);
    for (const party of parties[index].copied) link(party, true);
  });
  await insertRows(db, "links", COLUMNS, rows);
};

/** Returns the ids of the people that the messages were under. */
export const unlinkMessages = async (db, messages) => {
  const rows = await db.all(
    `DELETE FROM links WHERE (position, messageId) IN ${rowsOf(["position", "messageId"])} RETURNING personId`,
    [json(messages.map(({ position, id }) => [position, id]))],
  );
  return [...new Set(rows.map(({ personId }) => personId))];
};
