import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startBackend } from "../server/src/backend.js";
import { startDns } from "./dns.js";

/** Settings for a test's backend, in this process or a child: its own folder, and DNS that stays on this machine. */
export const testSettings = async () => {
  const dns = await startDns();
  const dataDir = await mkdtemp(join(tmpdir(), "grouped-mail-data-"));
  const env = {
    PORT: "0",
    DATA_DIR: dataDir,
    MAIL_ALLOW_HOSTS: "127.0.0.1,localhost",
    RATE_LIMIT_PER_MINUTE: "100000",
    DNS_SERVERS: dns.server,
  };
  return { env, dns, remove: () => Promise.all([dns.stop(), rm(dataDir, { recursive: true, force: true })]) };
};

/** `logs` collects the log's lines. `restart(whileDown)` keeps the port and the data. */
export const startTestBackend = async ({ env: changes, sample, webDir } = {}) => {
  const settings = await testSettings();
  const env = { ...settings.env, ...changes };
  const logs = [];
  const start = (port) =>
    startBackend({
      env: { ...env, PORT: port },
      sample,
      webDir,
      logStream: { write: (line) => logs.push(line) },
    });

  let backend = await start(env.PORT);
  const { url } = backend;

  return {
    url,
    logs,
    dataDir: env.DATA_DIR,
    dns: settings.dns,
    restart: async (whileDown) => {
      await backend.close();
      await whileDown?.();
      backend = await start(new URL(url).port);
    },
    stop: async () => {
      await backend.close();
      await settings.remove();
    },
  };
};
