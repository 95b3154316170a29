import assert from "node:assert/strict";
import { test } from "node:test";
import { applyContacts } from "../../mobile/src/db/contacts.js";
import { getPerson } from "../../mobile/src/db/person.js";
import { ME, openLocalMail } from "../support/localMail.js";

const [home, work, bo] = [
  ["ada@home.test", "Ada"],
  ["lind@work.test", "A. Lind"],
  ["bo@two.test", "Bo Ek"],
];

const withContacts = async (mail, ...contacts) => {
  const changed = await applyContacts(mail.db, contacts);
  await mail.settle();
  return changed;
};

test("a contact's addresses merge into one person, and part again", async () => {
  const mail = await openLocalMail();
  await mail.add("inbox", { from: home }, { from: bo });
  const card = { id: "1", name: "Mum", emails: [" ADA@home.test", work[0]] };
  await withContacts(mail, card);
  await mail.add("inbox", { from: work });
  await mail.add("sent", { from: [ME], to: [home, work] });

  assert.deepEqual(await mail.rows(), ["Mum: 3", "Bo Ek: 1"]);
  assert.deepEqual(await mail.rows({ filters: { addressBook: true } }), ["Mum: 3"]);
  assert.deepEqual(await mail.rows({ search: "mum" }), ["Mum: 3"]);
  assert.deepEqual((await getPerson(mail.db, (await mail.people())[0])).emails, [home[0], work[0]]);
  assert.equal(await withContacts(mail, card), false);

  await withContacts(mail, { ...card, emails: [work[0]] });
  assert.deepEqual((await mail.rows()).sort(), ["Ada: 2", "Bo Ek: 1", "Mum: 2"]);
  await withContacts(mail);
  assert.deepEqual((await mail.rows()).sort(), ["A. Lind: 2", "Ada: 2", "Bo Ek: 1"]);
  assert.deepEqual(await mail.rows({ filters: { addressBook: true } }), []);
});

test("an address on two cards does not fuse them, and withdrawn contacts leave no trace", async () => {
  const mail = await openLocalMail();
  await mail.add("inbox", { from: home }, { from: bo });
  const shared = "house@home.test";
  await withContacts(
    mail,
    { id: "1", name: "Mum", emails: [home[0], shared] },
    { id: "2", name: "Dad", emails: [shared, bo[0]] },
  );
  assert.deepEqual(await mail.rows(), ["Dad: 1", "Mum: 1"]);
  await withContacts(mail);
  assert.deepEqual(await mail.db.all("SELECT email FROM people ORDER BY email"), [
    { email: home[0] },
    { email: bo[0] },
  ]);
});
