import Database from "better-sqlite3";

const MAX_CACHED_STATEMENTS = 200;

/** The app's database interface on better-sqlite3, for tools and tests. */
export const openDatabase = (file) => {
  const sqlite = new Database(file);
  const statements = new Map();
  const prepare = (sql) => {
    if (statements.size > MAX_CACHED_STATEMENTS) statements.clear();
    if (!statements.has(sql)) statements.set(sql, sqlite.prepare(sql));
    return statements.get(sql);
  };
  return {
    exec: async (sql) => void sqlite.exec(sql),
    run: async (sql, params = []) => void prepare(sql).run(params),
    all: async (sql, params = []) => prepare(sql).all(params),
    close: () => void sqlite.close(),
  };
};
