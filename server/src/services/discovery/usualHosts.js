import { PROBES } from "../../mailbox/probe.js";
import { isUnder } from "./names.js";
import { preferred } from "./preferred.js";

const PATIENCE_MS = 400;

/**
 * Tries the usual names under the domain. A mail exchanger counts only if it is under the domain too: any other may
 * be a filtering service, which must not be offered the password.
 */
export const usualServerOf = async (domain, kind, exchangers, context) => {
  const own = exchangers.filter((host) => isUnder(host, domain));
  const hosts = new Set([`${kind}.${domain}`, `mail.${domain}`, ...own, domain]);

  const probes = [...hosts].flatMap((host) =>
    ["ssl", "starttls"].map(async (security) => {
      const server = { host, port: context.ports[kind][security], security };
      const answer = await PROBES[kind](server, context);
      return answer && { server, trusted: answer.trusted };
    }),
  );
  // One machine often answers to all of these names, and has a certificate for only one.
  const trusted = probes.map((probe) => probe.then((found) => (found?.trusted ? found : null)));
  return (await preferred([...trusted, ...probes], PATIENCE_MS))?.server;
};
