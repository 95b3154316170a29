import dns from "node:dns/promises";
import { isIP } from "node:net";
import { domainToASCII } from "node:url";
import ipaddr from "ipaddr.js";
import { cleanHost } from "../../../common/inputRules.js";
import { ApiError } from "./ApiError.js";

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");
const NAT64 = ipaddr.parseCIDR("64:ff9b::/96");

/** A host as it goes on the wire: punycode for a name, and the usual spelling for `0x7f.1` and its kind. */
export const asciiHost = (host) => (isIP(host) ? ipaddr.parse(host).toString() : domainToASCII(host));

const isPublicAddress = (address) => {
  const parsed = ipaddr.process(address);
  if (parsed.kind() === "ipv4") return parsed.range() === "unicast";
  // An IPv6-only backend reaches every IPv4 server through NAT64, so the address inside decides.
  if (parsed.match(NAT64)) return isPublicAddress(parsed.toByteArray().slice(12).join("."));
  return parsed.range() === "unicast" && parsed.match(GLOBAL_IPV6);
};

const systemLookup = async (host) => (await dns.lookup(host, { all: true })).map(({ address }) => address);

/**
 * Keeps the backend off private networks. `allowHosts` lists the names and addresses that are exempt, and
 * `lookup(host)` gives a name's addresses. `resolve(host)` gives those that may be dialled.
 */
export const createHostGuard = ({ allowHosts = [], lookup = systemLookup }) => {
  const allowed = new Set(allowHosts.map((host) => asciiHost(cleanHost(host))));

  const resolve = async (host) => {
    const name = asciiHost(host);
    const found = isIP(name) ? [name] : name ? await lookup(name).catch(() => []) : [];
    if (found.length === 0) throw new ApiError("host_unreachable", { detail: `${host} was not found` });

    const addresses = found.filter(
      (address) => allowed.has(name) || allowed.has(asciiHost(address)) || isPublicAddress(address),
    );
    if (addresses.length > 0) return addresses;
    throw new ApiError("host_blocked", {
      detail: `To allow it, add ${host} to the backend's MAIL_ALLOW_HOSTS setting`,
    });
  };

  return { resolve };
};

/** Socket options that dial only `addresses`, so that a second DNS answer cannot lead elsewhere. */
export const dialOnly = (addresses) => ({
  autoSelectFamily: true,
  // Node's default of 250 ms abandons a distant server's working address for one that may not work.
  autoSelectFamilyAttemptTimeout: 1500,
  lookup: (_host, _options, callback) =>
    setImmediate(
      callback,
      null,
      addresses.map((address) => ({ address, family: isIP(address) })),
    ),
});
