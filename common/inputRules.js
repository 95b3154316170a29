/** How typed input is cleaned and checked. The forms and the backend's schemas both call these. */

export const SECURITY_MODES = ["ssl", "starttls", "none"];

export const DEFAULT_PORTS = {
  imap: { ssl: 993, starttls: 143, none: 143 },
  smtp: { ssl: 465, starttls: 587, none: 25 },
};

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const ADDRESS = /^[^\s\p{Cc}@<>()[\],;:\\"]+@[^\s\p{Cc}@<>()[\],;:\\"./]+(\.[^\s\p{Cc}@<>()[\],;:\\"./]+)*$/u;
const HOST_NAME = /^[\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)*$/u;
const IPV6 = /^[0-9a-f]*:[0-9a-f]*:[0-9a-f:.]*$/;

/** Drops the spaces and invisible marks that come along with a paste. */
export const cleanText = (typed) =>
  String(typed ?? "")
    .replace(INVISIBLE, "")
    .trim();

/** A person's identity: trimmed and lower-cased, with dots and plus tags kept. */
export const cleanAddress = (typed) =>
  cleanText(typed)
    .replace(/^mailto:/i, "")
    .replace(/^<(.*)>$/, "$1")
    .trim()
    .normalize("NFC")
    .toLowerCase();

export const isAddress = (address) => address.length <= 254 && ADDRESS.test(address);

export const domainOf = (address) => address.slice(address.lastIndexOf("@") + 1);

export const cleanHost = (typed) =>
  cleanText(typed)
    .toLowerCase()
    .replace(/^[a-z]+:\/\//, "")
    .replace(/\.?\/?$/, "")
    .replace(/^\[(.*)\]$/, "$1");

export const isHost = (host) => host.length <= 253 && (HOST_NAME.test(host) || IPV6.test(host));

export const cleanPort = (typed) => (/^\d+$/.test(cleanText(typed)) ? Number(cleanText(typed)) : NaN);

export const isPort = (port) => Number.isInteger(port) && port >= 1 && port <= 65535;
