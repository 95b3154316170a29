import { openDatabaseAsync } from "expo-sqlite";
import pLimit from "p-limit";

const KEPT_STATEMENTS = 200;

/**
 * expo-sqlite as the mail client wants it. Its own helpers prepare and finalise on every call, three to
 * five trips over the bridge; with statements kept, a write takes one and a read three.
 */
export const openSqlite = async () => {
  const connection = await openDatabaseAsync("mail.db");
  const statements = new Map();

  const prepare = async (sql) => {
    const statement = statements.get(sql) ?? (await connection.prepareAsync(sql));
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > KEPT_STATEMENTS) await forget(statements.keys().next().value);
    return statement;
  };

  const forget = async (sql) => {
    const statement = statements.get(sql);
    statements.delete(sql);
    // Finalising repeats the statement's last error, which its caller already has.
    await statement?.finalizeAsync().catch(() => {});
  };

  // Reading to the end also resets the statement, which would otherwise hold up a COMMIT.
  const execute = async (sql, params) => {
    try {
      const result = await (await prepare(sql)).executeAsync(params);
      return await result.getAllAsync();
    } catch (error) {
      await forget(sql);
      throw error;
    }
  };

  // A kept statement has one cursor, so calls take turns.
  const inTurn = pLimit(1);

  const all = (sql, params = []) => inTurn(() => execute(sql, params));
  return { all, run: all, exec: (sql) => inTurn(() => connection.execAsync(sql)) };
};
