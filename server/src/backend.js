import { once } from "node:events";
import { createServer } from "node:http";
import { isIPv6 } from "node:net";
import { createApp } from "./api/app.js";
import { readConfig } from "./core/config.js";
import { createResolver, lookupWith } from "./core/dns.js";
import { createHostGuard } from "./core/hostGuard.js";
import { createLog } from "./core/log.js";
import { openSendLedger } from "./repositories/sendLedger.js";
import { openSessions } from "./repositories/sessions.js";
import { createConnect } from "./services/connect.js";
import { createDiscovery } from "./services/discovery/index.js";
import { createMailServers } from "./services/mailServers.js";
import { createSender } from "./services/send/index.js";

const HTTP_OPTIONS = {
  // A slow upload is ended when it stalls, not for its length.
  requestTimeout: 0,
  headersTimeout: 70_000,
  // Longer than proxies and clients keep an idle connection, so that none is closed just as it is reused.
  keepAliveTimeout: 65_000,
};

const urlOf = ({ address, port }) => {
  const host = ["0.0.0.0", "::"].includes(address) ? "127.0.0.1" : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
};

/**
 * `env` holds the settings of `docs/backend.md`. `sample` is a stand-in whose accounts are served from memory,
 * and `webDir` a built web app to serve on the same port.
 */
export const startBackend = async ({ env, sample, webDir, logStream }) => {
  const config = readConfig(env);
  const { allowHosts, dataDir, dnsServers, deadlineMs } = config;
  const log = createLog({ level: config.logLevel, stream: logStream });
  const [sessions, ledger] = await Promise.all([openSessions(dataDir), openSendLedger(dataDir)]);

  const resolver = createResolver(dnsServers);
  const hostGuard = createHostGuard({
    allowHosts,
    lookup: dnsServers.length > 0 ? lookupWith(resolver) : undefined,
  });
  const servers = createMailServers({ hostGuard, log, stallMs: deadlineMs, sample });
  const connect = createConnect({ servers });
  const discover = createDiscovery({ resolver, allowHosts, sample });
  const sender = createSender({ servers, ledger, log, deadlineMs });

  const app = createApp({ config, log, webDir, sessions, servers, connect, discover, sender });
  const server = createServer(HTTP_OPTIONS, app).listen(config.port, config.host);
  await once(server, "listening");

  const close = async () => {
    server.close();
    server.closeAllConnections();
    resolver.cancel();
    await sender.finish();
    await servers.close();
  };

  return { url: urlOf(server.address()), close };
};
