import { createHash } from "node:crypto";
import { withContent } from "../parse/withContent.js";
import { applyChanges } from "./applyChanges.js";
import { dial } from "./dial.js";
import { findLive } from "./findLive.js";
import { ensureFolder, listFolders } from "./listFolders.js";
import { openFolder } from "./openFolder.js";
import { Pool } from "./Pool.js";
import { readFlags } from "./readFlags.js";
import { readHeaders } from "./readHeaders.js";
import { readSections, readStructures } from "./readSections.js";

// Longer than the longest sync interval, so that a refused password stays remembered.
const FORGET_AFTER_MS = 2 * 60 * 60_000;

const keyOf = ({ imapHost, imapPort, imapSecurity, username, password, trustedCertificates = [] }) => {
  const pins = trustedCertificates.filter(({ host, port }) => host === imapHost && port === imapPort);
  const settings = [imapHost, imapPort, imapSecurity, username, password, pins.map((pin) => pin.fingerprint)];
  return createHash("sha256").update(JSON.stringify(settings)).digest("base64");
};

/** Mailboxes on IMAP servers. Accounts with the same settings and password share one pool of connections. */
export const createImapMailboxes = ({ hostGuard, log }) => {
  const pools = new Map();

  const drop = (key) => {
    clearTimeout(pools.get(key)?.timer);
    pools.get(key)?.pool.close();
    pools.delete(key);
  };

  const connect = (account, signal) =>
    dial({ account, hostGuard, signal }).catch((error) => {
      log?.debug({ code: error.code }, "IMAP connection failed");
      throw error;
    });

  const open = (account) => {
    const key = keyOf(account);
    const pool = () => {
      if (!pools.has(key)) {
        const timer = setTimeout(drop, FORGET_AFTER_MS, key).unref();
        pools.set(key, { pool: new Pool((signal) => connect(account, signal)), timer });
      }
      pools.get(key).timer.refresh();
      return pools.get(key).pool;
    };

    return withContent({
      /** Opens INBOX too, because Exchange and 163.com can accept a login and then refuse everything. */
      verify: async ({ signal } = {}) => {
        const inbox = { folder: "INBOX", signal };
        pool().forgetLoginFailure();
        pool().warm();
        await pool().run(inbox, (client) => openFolder(client, inbox));
      },
      listFolders: ({ signal } = {}) => {
        pool().warm();
        return pool().run({ signal }, listFolders);
      },
      readFlags: (request) => readFlags(pool(), request),
      readHeaders: (request) => readHeaders(pool(), request),
      readStructures: (request) => readStructures(pool(), request),
      readSections: (request) => readSections(pool(), request),
      findLive: (request) => findLive(pool(), request),
      applyChanges: (request) => applyChanges(pool(), request),
      appendSent: ({ raw, signal }) =>
        pool().run({ signal }, async (client, lease) => {
          const path = await ensureFolder(client, await listFolders(client), "sent");
          lease.hasWritten = true;
          await client.append(path, raw, ["\\Seen"]);
        }),
      close: () => drop(key),
    });
  };

  return { open, close: () => [...pools.keys()].forEach(drop) };
};
