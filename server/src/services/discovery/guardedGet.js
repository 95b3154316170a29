import { once } from "node:events";
import { get } from "node:https";
import { cleanHost } from "../../../../common/inputRules.js";
import { dialOnly } from "../../core/hostGuard.js";
import { readBytes } from "../../core/readBytes.js";

const MAX_REDIRECTS = 3;
const MAX_BYTES = 64 * 1024;

/** Fetches a small file over HTTPS with a valid certificate. Every redirect is held to the same, and to the guard. */
export const guardedGet = async (url, context, redirects = 0) => {
  if (url.protocol !== "https:" || redirects > MAX_REDIRECTS) return null;
  const addresses = await context.hostGuard.resolve(cleanHost(url.hostname));
  context.signal.throwIfAborted();

  const request = get(url, { agent: false, signal: context.signal, ...dialOnly(addresses) }).on(
    "error",
    () => {},
  );
  try {
    const [response] = await once(request, "response");
    const { statusCode, headers } = response;
    if (statusCode === 200) {
      const { bytes, cut } = await readBytes(response, MAX_BYTES);
      return cut ? null : bytes.toString();
    }
    const isRedirect = statusCode >= 300 && statusCode < 400 && headers.location;
    return isRedirect ? guardedGet(new URL(headers.location, url), context, redirects + 1) : null;
  } finally {
    request.destroy();
  }
};
