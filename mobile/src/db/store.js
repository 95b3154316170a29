import { migrate } from "./migrations/index.js";

// The exclusive lock lets the web build, which has no shared memory, use the write-ahead log too.
const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA wal_autocheckpoint = 4000;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;
`;

/**
 * Gives the one connection to one job at a time, so that no reader sees half a transaction.
 * `read` and `write` are for what a person is waiting on, and go ahead of `writeLater`.
 */
export const openStore = async (database) => {
  const urgent = [];
  const patient = [];
  let busy = false;

  const drain = async () => {
    if (busy) return;
    busy = true;
    while (urgent.length || patient.length) await (urgent.shift() ?? patient.shift())();
    busy = false;
  };

  const enqueue = (queue, job) =>
    new Promise((resolve, reject) => {
      queue.push(async () => {
        try {
          resolve(await job(database));
        } catch (error) {
          reject(error);
        }
      });
      drain();
    });

  const inTransaction = (job) => async (db) => {
    await db.exec("BEGIN IMMEDIATE");
    try {
      const result = await job(db);
      await db.exec("COMMIT");
      return result;
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk.
      await db.exec("ROLLBACK").catch(() => {});
      throw error;
    }
  };

  const store = {
    read: (job) => enqueue(urgent, job),
    write: (job) => enqueue(urgent, inTransaction(job)),
    writeLater: (job) => enqueue(patient, inTransaction(job)),
    /** Empties the log into the database: what was written survives a power cut, and what was deleted is gone. */
    flush: () => enqueue(urgent, (db) => db.all("PRAGMA wal_checkpoint(TRUNCATE)", [])),
  };
  await database.exec(PRAGMAS);
  await migrate(store);
  return store;
};
