import { isIP } from "node:net";
import { cleanHost, isHost } from "../../../../common/inputRules.js";
import { asciiHost } from "../../core/hostGuard.js";

const RESERVED = [
  "test",
  "example",
  "invalid",
  "localhost",
  "local",
  "onion",
  "example.com",
  "example.net",
  "example.org",
];

export const isUnder = (host, parent) => `.${host}`.endsWith(`.${parent}`);

/** A host that DNS or a file named, cleaned; or null if it is not one. */
export const foundHost = (text) => {
  const host = cleanHost(text);
  return (isHost(host) && asciiHost(host)) || null;
};

export const mayLookUp = (host) =>
  host.includes(".") && !isIP(host) && !RESERVED.some((reserved) => isUnder(host, reserved));
