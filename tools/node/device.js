import { randomUUID } from "node:crypto";
import { createMailClient } from "../../mobile/src/sync/mailClient.js";
import { openDatabase } from "./database.js";
import { openFiles } from "./files.js";

/** Secure storage that lasts as long as the map does. */
const secretsIn = (map) => ({
  get: async (key) => map.get(key) ?? null,
  set: async (key, value) => void map.set(key, value),
  remove: async (key) => void map.delete(key),
});

/** The app's own mail client, running in Node. */
export const openDevice = async ({ file = ":memory:", filesDir, secrets = new Map(), wrap, ...options }) => {
  const database = openDatabase(file);
  const client = await createMailClient({
    fetch,
    secrets: secretsIn(secrets),
    files: openFiles(filesDir),
    newId: randomUUID,
    database: wrap?.(database) ?? database,
    ...options,
  });
  const close = async () => {
    await client.close();
    database.close();
  };
  return { client, database, close };
};

/** Every row of a paged query. */
export const readAllPages = async (query, input = {}) => {
  const all = [];
  let cursor = null;
  do {
    const { rows, next } = await query({ ...input, cursor });
    all.push(...rows);
    cursor = next;
  } while (cursor);
  return all;
};
