import { createServer } from "node:https";
import { makeCertificate } from "../../../testkit/certificates.js";
import { startDns } from "../../../testkit/dns.js";
import { createResolver } from "../../src/core/dns.js";
import { createDiscovery } from "../../src/services/discovery/index.js";
import { listen, startDeadServer, started } from "./servers.js";

/** Not a reserved name, since those are never searched. Only the test's own DNS server is ever asked about it. */
const DOMAIN = "firm.org";

export const ca = makeCertificate({ name: "Test Authority" });
export const certificateFor = (name) => makeCertificate({ name, ca });

export const srv = (service, target, port, priority = 0) => ({
  name: `${service}._tcp.${DOMAIN}`,
  type: "SRV",
  data: { target, port, priority },
});

export const startSite = (certificate, handler) => listen(createServer(certificate, handler));

/**
 * Searches a domain whose `hosts` are on loopback. `servers` stand at its usual ports: `imaps`, `imap`, `smtps`,
 * `submission` and `https`; the others hang up. The guard allows every host but those that are `blocked`.
 */
export const searchDomain = async (t, { hosts = [], blocked = [], records = [], servers = {} }) => {
  const addresses = [...hosts, ...blocked].map((name) => ({ name, type: "A", data: "127.0.0.1" }));
  const dns = await started(startDns([...addresses, ...records]), t);
  const dead = await started(startDeadServer(), t);
  const portOf = (name) => (servers[name] ?? dead).port;

  const discover = createDiscovery({
    resolver: createResolver([dns.server]),
    allowHosts: hosts,
    ports: {
      imap: { ssl: portOf("imaps"), starttls: portOf("imap") },
      smtp: { ssl: portOf("smtps"), starttls: portOf("submission") },
      https: portOf("https"),
    },
  });
  const { settings, provider } = await discover(`ada@${DOMAIN}`);
  return { found: settings && Object.values(settings).join(" "), provider, asked: dns.asked };
};
