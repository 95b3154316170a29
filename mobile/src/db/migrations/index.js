import initial from "./001-initial.js";

/** Migration n takes `user_version` from n - 1 to n. A released one is never edited. */
const MIGRATIONS = [initial];

export const migrate = (store, migrations = MIGRATIONS) =>
  store.write(async (db) => {
    const [{ user_version: version }] = await db.all("PRAGMA user_version", []);
    if (version > migrations.length) {
      throw new Error("This mail was stored by a newer version of the app. Update the app to open it.");
    }
    if (version === migrations.length) return;
    for (const sql of migrations.slice(version)) await db.exec(sql);
    await db.exec(`PRAGMA user_version = ${migrations.length}`);
  });
