import { join } from "node:path";
import { newToken } from "../core/crypto.js";
import { openSealedFiles } from "./sealedFiles.js";

/** Accounts by token. The token is never stored, and nothing else opens its account. */
export const openSessions = async (dataDir) => {
  const files = await openSealedFiles(join(dataDir, "sessions"));

  const create = async (account) => {
    const token = newToken();
    await files.write(token, account);
    return token;
  };

  return { create, find: files.read, remove: files.remove };
};
