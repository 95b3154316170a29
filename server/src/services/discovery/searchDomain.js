import { autoconfigOf } from "./autoconfig.js";
import { exchangersOf, srvServersOf } from "./dnsRecords.js";
import { providerOfExchanger, providerOfImapHost } from "./knownProviders.js";
import { preferred } from "./preferred.js";
import { usualServerOf } from "./usualHosts.js";

const PATIENCE_MS = 1500;

/** The first of `servers` that exists and that the backend may reach. */
const firstReachable = async (servers = [], { hostGuard }) => {
  const checks = await Promise.allSettled(servers.map(({ host }) => hostGuard.resolve(host)));
  return servers.find((_, index) => checks[index].status === "fulfilled");
};

/** Asks the address's own domain. Gives `{ provider, imap, smtp }`, any of which may be missing. */
export const searchDomain = async (address, context) => {
  const { domain } = address;
  const { resolver } = context;

  // One quick question settles most domains, with no connection made to anyone.
  const exchangers = await exchangersOf(domain, resolver);
  const provider = exchangers.map(providerOfExchanger).find(Boolean);
  if (provider) return { provider, imap: provider.imap, smtp: provider.smtp };

  const autoconfig = autoconfigOf(address, context);
  const find = (kind) =>
    preferred(
      [
        srvServersOf(domain, kind, resolver).then((servers) => firstReachable(servers, context)),
        autoconfig.then((servers) => firstReachable(servers?.[kind], context)),
        usualServerOf(domain, kind, exchangers, context),
      ],
      PATIENCE_MS,
    );

  const smtp = find("smtp");
  const imap = await find("imap");
  if (!imap) return {};
  const known = providerOfImapHost(imap.host);
  return { provider: known, imap, smtp: (await smtp) ?? known?.smtp };
};
