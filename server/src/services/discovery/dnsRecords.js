import { DEFAULT_PORTS, isPort } from "../../../../common/inputRules.js";
import { foundHost } from "./names.js";

const MAX_RECORDS = 4;

// RFC 6186 and RFC 8314, which prefers TLS from the first byte.
const SERVICES = {
  imap: { _imaps: "ssl", _imap: "starttls" },
  smtp: { _submissions: "ssl", _submission: "starttls" },
};

const byPriority = (a, b) => a.priority - b.priority || (b.weight ?? 0) - (a.weight ?? 0);

/** The domain's most preferred mail exchangers. A backup one says nothing about where the mailbox is. */
export const exchangersOf = async (domain, resolver) => {
  const records = (await resolver.resolveMx(domain).catch(() => [])).sort(byPriority);
  return records
    .filter(({ priority }) => priority === records[0].priority)
    .slice(0, MAX_RECORDS)
    .map(({ exchange }) => foundHost(exchange))
    .filter(Boolean);
};

/** The servers that the domain's SRV records name for "imap" or "smtp", best first. */
export const srvServersOf = async (domain, kind, resolver) => {
  const lists = Object.entries(SERVICES[kind]).map(async ([service, security]) => {
    const records = await resolver.resolveSrv(`${service}._tcp.${domain}`).catch(() => []);
    return records
      .sort(byPriority)
      .slice(0, MAX_RECORDS)
      .map(({ name, port }) => ({
        host: foundHost(name),
        port,
        // Domains older than RFC 8314 list port 465 under _submission.
        security: port === DEFAULT_PORTS[kind].ssl ? "ssl" : security,
      }));
  });
  // A target of "." says that the service is not offered.
  return (await Promise.all(lists)).flat().filter(({ host, port }) => host && isPort(port));
};
