import { setMaxListeners } from "node:events";
import { DEFAULT_PORTS, domainOf } from "../../../../common/inputRules.js";
import { lookupWith } from "../../core/dns.js";
import { asciiHost, createHostGuard } from "../../core/hostGuard.js";
import { providerOfDomain } from "./knownProviders.js";
import { mayLookUp } from "./names.js";

const SEARCH_MS = 6000;

const answer = ({ provider, imap, smtp }, username) => ({
  settings: imap
    ? {
        username: imap.username || username,
        imapHost: imap.host,
        imapPort: imap.port,
        imapSecurity: imap.security,
        ...(smtp && { smtpHost: smtp.host, smtpPort: smtp.port, smtpSecurity: smtp.security }),
      }
    : null,
  provider: provider
    ? { name: provider.name, notice: provider.notice ?? null, unsupported: provider.unsupported ?? false }
    : null,
});

/** A guard for one search. It asks about each name once, and never about a reserved one. */
const guardFor = (resolver, allowHosts) => {
  const answers = new Map();
  const lookup = async (host) => {
    if (!answers.has(host)) answers.set(host, mayLookUp(host) ? lookupWith(resolver)(host) : []);
    return answers.get(host);
  };
  return createHostGuard({ allowHosts, lookup });
};

/** Gives `discover(email, signal)`, the answer of `POST /connect/discover`. It never sees a password. */
export const createDiscovery =
  ({ resolver, allowHosts, sample, ports = { ...DEFAULT_PORTS, https: 443 } }) =>
  async (email, signal) => {
    if (email === sample?.login.email) return { settings: sample.settings, provider: null };

    const domain = asciiHost(domainOf(email));
    const localPart = email.slice(0, email.lastIndexOf("@"));
    const provider = providerOfDomain(domain);
    if (provider) return answer({ ...provider, provider }, provider.localPart ? localPart : email);
    if (!mayLookUp(domain)) return answer({});

    const { searchDomain } = await import("./searchDomain.js");
    const search = new AbortController();
    const stop = () => search.abort();
    setMaxListeners(0, search.signal);
    signal?.addEventListener("abort", stop);
    const timer = setTimeout(stop, SEARCH_MS);
    try {
      const context = { resolver, ports, hostGuard: guardFor(resolver, allowHosts), signal: search.signal };
      return answer(await searchDomain({ email, localPart, domain }, context), email);
    } finally {
      clearTimeout(timer);
      stop();
    }
  };
