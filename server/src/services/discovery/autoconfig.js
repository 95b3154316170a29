import { XMLParser } from "fast-xml-parser";
import { cleanPort, isPort } from "../../../../common/inputRules.js";
import { guardedGet } from "./guardedGet.js";
import { foundHost } from "./names.js";
import { preferred } from "./preferred.js";

const PATIENCE_MS = 500;
const MAX_SERVERS = 4;

// "plain" is left out on purpose: only the user may choose to send a password unprotected.
const SECURITY = new Map([
  ["SSL", "ssl"],
  ["TLS", "ssl"],
  ["STARTTLS", "starttls"],
]);

const parser = new XMLParser({
  ignoreAttributes: false,
  parseTagValue: false,
  processEntities: false,
  isArray: (name) => ["incomingServer", "outgoingServer"].includes(name),
});

/** Reads the servers from a file in Thunderbird's autoconfig format, or gives null if it is something else. */
const parseAutoconfig = (xml, { email, localPart, domain }) => {
  const provider = parser.parse(xml).clientConfig?.emailProvider;
  if (!provider) return null;

  const values = { ADDRESS: email, LOCALPART: localPart, DOMAIN: domain };
  const fill = (text) =>
    typeof text === "string"
      ? text.replace(/%EMAIL(ADDRESS|LOCALPART|DOMAIN)%/g, (_, name) => values[name])
      : "";

  const serversOf = (entries = [], type) =>
    entries
      .filter((entry) => entry["@_type"]?.toLowerCase() === type)
      .map((entry) => ({
        host: foundHost(fill(entry.hostname)),
        port: cleanPort(entry.port),
        security: SECURITY.get(fill(entry.socketType).toUpperCase()),
        username: fill(entry.username),
      }))
      .filter(({ host, port, security }) => host && isPort(port) && security)
      .slice(0, MAX_SERVERS);

  return {
    imap: serversOf(provider.incomingServer, "imap"),
    smtp: serversOf(provider.outgoingServer, "smtp"),
  };
};

export const autoconfigOf = (address, context) => {
  const query = `?emailaddress=${encodeURIComponent(address.email)}`;
  const origin = `${address.domain}:${context.ports.https}`;
  const urls = [
    `https://autoconfig.${origin}/mail/config-v1.1.xml${query}`,
    `https://${origin}/.well-known/autoconfig/mail/config-v1.1.xml${query}`,
  ];
  const read = async (url) => {
    const xml = await guardedGet(new URL(url), context);
    return xml && parseAutoconfig(xml, address);
  };
  return preferred(urls.map(read), PATIENCE_MS);
};
