import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { hashSecret, seal, unseal } from "../core/crypto.js";

/** A rename outlives a power cut only once its folder is flushed. Windows cannot open a folder to do so. */
const flushFolder = async (folder) => {
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

/**
 * One small file per secret, named by its hash and encrypted with a key derived from it, so that the files alone
 * reveal nothing. `read` gives undefined for a missing file and null for a damaged one.
 */
export const openSealedFiles = async (folder) => {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (secret) => join(folder, hashSecret(secret));

  return {
    read: async (secret) => {
      try {
        return unseal(secret, await readFile(pathOf(secret)));
      } catch (error) {
        if (error.code !== "ENOENT") throw error;
        return undefined;
      }
    },
    write: async (secret, value) => {
      const path = pathOf(secret);
      await writeFile(`${path}.new`, seal(secret, value), { mode: 0o600, flush: true });
      await rename(`${path}.new`, path);
      await flushFolder(folder);
    },
    remove: (secret) => rm(pathOf(secret), { force: true }),
  };
};
