import { join } from "node:path";
import { openSealedFiles } from "./sealedFiles.js";

const UNCERTAIN = { delivered: false };

/** Names one send of one mailbox, whichever session asks. */
export const sendKey = ({ imapHost, username }, id) => JSON.stringify([imapHost, username.toLowerCase(), id]);

/**
 * What became of each send. No entry means that nothing was delivered. An entry that is not `delivered` means that
 * the message may have been.
 */
export const openSendLedger = async (dataDir) => {
  const files = await openSealedFiles(join(dataDir, "sent"));

  return {
    find: async (key) => {
      const entry = await files.read(key);
      return entry === null ? UNCERTAIN : entry;
    },
    markUncertain: (key) => files.write(key, UNCERTAIN),
    save: files.write,
    forget: files.remove,
  };
};
