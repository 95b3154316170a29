import { phone } from "../support/phone";
import { apiUrl } from "../../src/platform/apiUrl";
import { openDatabase } from "../../src/platform/database";
import { watchNetwork } from "../../src/platform/network";
import { sqliteCalls } from "../support/nativeSqlite";

describe("the database", () => {
  const INSERT = "INSERT INTO notes VALUES (?)";
  let database;
  beforeEach(async () => {
    database = await openDatabase();
    await database.exec("CREATE TABLE notes (text TEXT UNIQUE)");
    await database.run(INSERT, ["a"]);
  });

  test("a repeated write is one native call", async () => {
    sqliteCalls.length = 0;
    await database.run(INSERT, ["b"]);
    expect(sqliteCalls).toEqual(["runAsync"]);
  });

  test("overlapping reads of one statement each get their own rows", async () => {
    await database.run(INSERT, ["b"]);
    const from = (text) => database.all("SELECT text FROM notes WHERE text >= ? ORDER BY text", [text]);
    expect(await Promise.all([from("a"), from("b"), from("c")])).toEqual([
      [{ text: "a" }, { text: "b" }],
      [{ text: "b" }],
      [],
    ]);
  });

  test("a statement that failed, or was dropped to make room, works again", async () => {
    await expect(database.run(INSERT, ["a"])).rejects.toMatchObject({ code: "SQLITE_CONSTRAINT_UNIQUE" });
    await database.run(INSERT, ["b"]);
    for (let number = 0; number < 300; number += 1) await database.all(`SELECT ${number}`);
    await database.run(INSERT, ["c"]);
    expect(await database.all("SELECT count(*) AS count FROM notes")).toEqual([{ count: 3 }]);
  });
});

describe("the backend's address", () => {
  afterEach(() => (globalThis.__DEV__ = true));

  test("may be plain HTTP in development only", () => {
    process.env.EXPO_PUBLIC_API_URL = " http://laptop.test:8787/ ";
    expect(apiUrl()).toBe("http://laptop.test:8787");
    globalThis.__DEV__ = false;
    expect(apiUrl).toThrow("https://");
    process.env.EXPO_PUBLIC_API_URL = "https://mail.example";
    expect(apiUrl()).toBe("https://mail.example");
  });

  test("is asked for by name when missing", () => {
    process.env.EXPO_PUBLIC_API_URL = "";
    expect(apiUrl).toThrow("EXPO_PUBLIC_API_URL");
  });
});

test("a late first answer about the network does not undo a newer change", async () => {
  const heard = [];
  const stop = watchNetwork((isOnline) => heard.push(isOnline));
  phone.setConnected(false);
  await new Promise(setImmediate);
  stop();
  phone.setConnected(true);
  expect(heard).toEqual([false]);
});
