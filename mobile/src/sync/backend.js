import { LIMITS } from "../../../common/limits.js";
import { MailError } from "./errors.js";

// The backend's own deadline comes first, so that its more exact error is the one shown.
const TIMEOUT_MS = LIMITS.deadlineMs + 2000;

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** An answer that is not in the backend's shape came from something between, such as a proxy or a Wi-Fi login page. */
export const errorFromAnswer = (status, text) => {
  const error = parseJson(text)?.error;
  if (error?.code) return new MailError(error.code, error);
  return new MailError(status === 413 ? "too_large" : "backend_unreachable", { detail: `HTTP ${status}` });
};

/** The HTTP side of `docs/api.md`. */
export const createBackend = ({ fetch, apiUrl }) => {
  const urlOf = (path, query = {}) => {
    const pairs = Object.entries(query)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
    return `${apiUrl.replace(/\/$/, "")}${path}${pairs.length ? `?${pairs.join("&")}` : ""}`;
  };

  const headersOf = ({ accountId, token }) => ({
    ...(accountId && { "X-Account": accountId }),
    ...(token && { Authorization: `Bearer ${token}` }),
  });

  const call = async (path, { method, query, body, form, signal, extraMs = 0, ...caller } = {}) => {
    const controller = new AbortController();
    const abort = () => controller.abort();
    // An abort ends the call even if fetch leaves its body pending.
    const abandoned = new Promise((_, reject) => controller.signal.addEventListener("abort", reject));
    const timer = setTimeout(abort, TIMEOUT_MS + extraMs);
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) abort();
    const exchange = async () => {
      const response = await fetch(urlOf(path, query), {
        method: method ?? (body || form ? "POST" : "GET"),
        headers: { ...headersOf(caller), ...(body && { "Content-Type": "application/json" }) },
        body: form ?? (body && JSON.stringify(body)),
        signal: controller.signal,
      });
      return { response, text: await response.text() };
    };
    const { response, text } = await Promise.race([exchange(), abandoned])
      .catch(() => {
        throw new MailError(controller.signal.aborted ? "timeout" : "backend_unreachable");
      })
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener("abort", abort);
      });
    const answer = response.status === 204 ? {} : response.ok && parseJson(text);
    if (!answer) throw errorFromAnswer(response.status, text);
    return answer;
  };

  return { call, urlOf, headersOf };
};
