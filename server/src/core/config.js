import { resolve } from "node:path";
import { z } from "zod";
import { LIMITS } from "../../../common/limits.js";

const splitList = (text) => text.split(/[\s,]+/).filter(Boolean);
const list = z.string().transform(splitList).default([]);
const count = z.coerce.number().int().min(1);

const SETTINGS = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  MAIL_ALLOW_HOSTS: list,
  DNS_SERVERS: list,
  RATE_LIMIT_PER_MINUTE: count.default(120),
  TRUST_PROXY: z
    .string()
    .refine((text) => !/^(true|false)$/i.test(text), "Give the number of proxies, or their addresses")
    .transform((text) => (/^\d+$/.test(text) ? Number(text) : splitList(text)))
    .default(0),
  DEADLINE_MS: count.default(LIMITS.deadlineMs),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["debug", "info", "warn", "error", "silent"]))
    .default("info"),
});

/** Reads the settings of `docs/backend.md`. An empty one counts as unset. */
export const readConfig = (env) => {
  const given = Object.keys(SETTINGS.shape).map((name) => [
    name,
    String(env[name] ?? "").trim() || undefined,
  ]);
  const { data, error } = SETTINGS.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`The setting ${error.issues[0].path[0]} is wrong. ${error.issues[0].message}`);

  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    allowHosts: data.MAIL_ALLOW_HOSTS,
    dnsServers: data.DNS_SERVERS,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustProxy: data.TRUST_PROXY,
    deadlineMs: data.DEADLINE_MS,
    logLevel: data.LOG_LEVEL,
  };
};
