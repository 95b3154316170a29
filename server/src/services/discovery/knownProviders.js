import { isIP } from "node:net";
import { isMicrosoftHost } from "../../core/microsoft.js";
import { isUnder } from "./names.js";
import { PROVIDERS } from "./providers.js";

export const providerOfDomain = (domain) =>
  PROVIDERS.find(
    ({ domains, parentDomains = [] }) =>
      domains.includes(domain) || parentDomains.some((parent) => isUnder(domain, parent)),
  );

export const providerOfExchanger = (host) =>
  PROVIDERS.find(({ mx = [] }) => mx.some((parent) => isUnder(host, parent)));

export const providerOfImapHost = (host) =>
  isMicrosoftHost(host)
    ? providerOfDomain("onmicrosoft.com")
    : PROVIDERS.find(({ imap }) => imap.host === host && !isIP(host));
