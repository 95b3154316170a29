import Database from "better-sqlite3";

/** The names of the native calls made so far: each is a trip over the bridge on a phone. */
export const sqliteCalls = [];

const counted = (methods) =>
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      async (...args) => {
        sqliteCalls.push(name);
        return method(...args);
      },
    ]),
  );

function NativeDatabase() {
  const sqlite = new Database(":memory:");
  return counted({
    initAsync: () => {},
    execAsync: (sql) => void sqlite.exec(sql),
    prepareAsync: (statement, sql) => void (statement.prepared = sqlite.prepare(sql)),
  });
}

/** As on a phone, running gives the first row only, and the statement is busy until the rest is read. */
function NativeStatement() {
  let cursor;
  const statement = counted({
    runAsync: (_database, params) => {
      const { prepared } = statement;
      if (!prepared.reader) return { ...prepared.run(Object.values(params)), firstRowValues: [] };
      cursor?.return();
      cursor = prepared.raw().iterate(Object.values(params));
      return { firstRowValues: cursor.next().value ?? [] };
    },
    getAllAsync: () => [...cursor],
    getColumnNamesAsync: () => statement.prepared.columns().map(({ name }) => name),
    finalizeAsync: () => {
      statement.prepared = null;
    },
  });
  return statement;
}

/** Stands in for expo-sqlite's native module, on real SQLite, so that the library's JavaScript runs. */
export const nativeSqlite = {
  defaultDatabaseDirectory: "/databases",
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
};
