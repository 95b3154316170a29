import { Resolver } from "node:dns/promises";

export const createResolver = (servers) => {
  const resolver = new Resolver({ timeout: 1000, tries: 2 });
  if (servers.length > 0) resolver.setServers(servers);
  return resolver;
};

/** A `lookup` for the host guard that asks `resolver` in place of the system. */
export const lookupWith = (resolver) => async (host) => {
  if (host === "localhost") return ["127.0.0.1", "::1"];
  const answers = await Promise.allSettled([resolver.resolve4(host), resolver.resolve6(host)]);
  return answers.flatMap((answer) => answer.value ?? []);
};
