import assert from "node:assert/strict";
import { test } from "node:test";
import initial from "../../mobile/src/db/migrations/001-initial.js";
import { migrate } from "../../mobile/src/db/migrations/index.js";
import { openStore } from "../../mobile/src/db/store.js";
import { openDatabase } from "../../tools/node/database.js";

const open = async () => {
  const db = openDatabase(":memory:");
  const store = await openStore(db);
  await db.run("INSERT INTO people (email) VALUES ('ada@one.test')");
  return {
    db,
    store,
    emails: async () => (await db.all("SELECT email FROM people")).map(({ email }) => email),
  };
};

test("a later migration runs once and keeps what was stored", async () => {
  const { db, store } = await open();
  const later = [initial, "ALTER TABLE people ADD COLUMN nickname TEXT"];
  await migrate(store, later);
  await migrate(store, later);
  assert.deepEqual(await db.all("SELECT email, nickname FROM people"), [
    { email: "ada@one.test", nickname: null },
  ]);
  await assert.rejects(openStore(db), /newer version of the app/);
});

test("a migration that fails leaves the database as it was", async () => {
  const { db, store, emails } = await open();
  await assert.rejects(migrate(store, [initial, "DELETE FROM people; SELECT * FROM nowhere"]), /nowhere/);
  assert.deepEqual(await emails(), ["ada@one.test"]);
  assert.deepEqual(await db.all("PRAGMA user_version"), [{ user_version: 1 }]);
});

test("a reader never sees half a transaction, and goes ahead of queued background writes", async () => {
  const { store, emails } = await open();
  const addTwo = (name) =>
    store.writeLater(async (db) => {
      for (const number of [1, 2])
        await db.run("INSERT INTO people (email) VALUES (?)", [`${name}${number}`]);
    });
  const [, , seen] = await Promise.all([addTwo("b"), addTwo("c"), store.read(emails)]);
  assert.deepEqual(seen, ["ada@one.test", "b1", "b2"]);
});
