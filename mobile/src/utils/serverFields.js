import { cleanHost, cleanText, DEFAULT_PORTS } from "../../../common/inputRules.js";

/**
 * The host, port and security fields of a form, for the service "imap" or "smtp".
 * A form's `typed` value marks the fields that the user set; nothing here changes those.
 */

const DEFAULT_SECURITY = { imap: "ssl", smtp: "starttls" };

export const fieldNames = (service) => ({
  host: `${service}Host`,
  port: `${service}Port`,
  security: `${service}Security`,
});

/** The three fields as text, from saved or discovered settings, with defaults for what those lack. */
export const serverValues = (service, settings) => {
  const names = fieldNames(service);
  const security = settings?.[names.security] || DEFAULT_SECURITY[service];
  return {
    [names.host]: settings?.[names.host] ?? "",
    [names.port]: String(settings?.[names.port] || DEFAULT_PORTS[service][security]),
    [names.security]: security,
  };
};

/** Saved settings count as typed, but for a standard port, which goes on following the security. */
export const typedMarks = (service, saved) => {
  const { port, security } = fieldNames(service);
  if (!saved?.[`${service}Host`]) return {};
  return { [security]: true, [port]: saved[port] !== DEFAULT_PORTS[service][saved[security]] };
};

export const isTyped = (form, name) => Boolean(form.typed[name] && cleanText(form[name]));

/** The security that a standard port implies. It is never "none". */
export const securityOfPort = (service, port) =>
  ["ssl", "starttls"].find((security) => String(DEFAULT_PORTS[service][security]) === cleanText(port));

const guessServer = (service, form, settings) => {
  const { host, port, security } = fieldNames(service);
  // A port and security that were found for one host say nothing about another.
  const isOtherHost = isTyped(form, host) && cleanHost(form[host]) !== settings?.[host];
  const values = serverValues(service, isOtherHost ? null : settings);
  if (isTyped(form, security) && form[security] !== values[security]) {
    values[port] = String(DEFAULT_PORTS[service][form[security]]);
  }
  if (isTyped(form, port) && cleanText(form[port]) !== values[port]) {
    values[security] = securityOfPort(service, form[port]) ?? values[security];
  }
  return { values, isOtherHost };
};

/** What the fields that the user has not set should hold, given discovered `settings` or none. */
export const guessedValues = (form, settings) => {
  const imap = guessServer("imap", form, settings);
  const smtp = guessServer("smtp", form, settings);
  const username = imap.isOtherHost ? "" : (settings?.username ?? "");
  const all = { username, ...imap.values, ...smtp.values };
  return Object.fromEntries(Object.entries(all).filter(([name]) => !isTyped(form, name)));
};
