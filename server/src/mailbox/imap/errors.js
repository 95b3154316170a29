import { ApiError } from "../../core/ApiError.js";
import { refusesPasswords } from "../../core/microsoft.js";

const MAX_BACK_OFF_MS = 60 * 60_000;
const DEFAULT_BACK_OFF_MS = 60_000;

const BUSY_CODES = new Set(["UNAVAILABLE", "INUSE", "THROTTLED"]);
const BUSY_TEXT = /again later|temporar|rate limit|bandwidth|busy/i;
// Passing at a login, but lasting for a command ("Too many mailboxes", or a folder that cannot be read).
// Gmail: "NO [ALERT] Too many simultaneous connections. (Failure)".
const CROWDED_CODES = new Set(["LIMIT", "SERVERBUG"]);
const CROWDED_TEXT = /too many|maximum number|connection limit/i;
// QQ lists every cause at once: "NO Login fail. … password is incorrect, … or system is busy".
const WRONG_SECRET = /password|credentials/i;
// Exchange answers a login before STARTTLS with "BAD Command received in Invalid state".
const NO_PASSWORD_LOGIN = /login is disabled|in invalid state|(plain|clear) ?text.*(disallowed|disabled)/i;
// Dovecot hangs up over a file that it cannot read: "BYE FETCH failed: Internal error occurred".
const FETCH_HANG_UP = /FETCH (read\(\) )?failed/i;
const OVERSIZED = new Set(["LiteralTooLarge", "LineTooLarge", "ResponseTooLarge", "TooManyTokens"]);

/** The error for a reply after which the connection is of no use, whatever the command was. */
export const connectionFault = (detail) => {
  // Exchange: "BAD Request is throttled. Suggested Backoff Time: 299961 milliseconds".
  if (/Request is throttled/i.test(detail)) {
    const asked = Number(/Backoff Time\D+(\d+)/i.exec(detail)?.[1] ?? DEFAULT_BACK_OFF_MS);
    return new ApiError("temporarily_refused", { detail, retryAfterMs: Math.min(asked, MAX_BACK_OFF_MS) });
  }
  // Exchange: "BAD User is authenticated but not connected."
  if (/authenticated but not connected/i.test(detail))
    return new ApiError("mailbox_not_connected", { detail });
  return undefined;
};

const isBusy = ({ code, detail }) => BUSY_CODES.has(code) || BUSY_TEXT.test(detail);

const isCrowded = ({ code, detail }) => CROWDED_CODES.has(code) || CROWDED_TEXT.test(detail);

/** `refusal` is `{ code, detail }` from a NO or BAD. */
export const refusalError = (refusal = {}) =>
  new ApiError(isBusy(refusal) ? "temporarily_refused" : "server_refused", { detail: refusal.detail });

/** For a command that imapflow reports as `false`, or as done although the server said NO. */
export const expectDone = (client, result) => {
  if (!client.usable) throw Object.assign(new Error("Connection lost"), { code: "NoConnection" });
  if (!result || client.refusal) throw refusalError(client.refusal);
  return result;
};

/** Whether one message of a FETCH may be to blame, so that the others are worth asking for. */
export const blamesMessage = (error, client) =>
  !client.fault &&
  ((client.usable && Boolean(error.responseStatus)) ||
    FETCH_HANG_UP.test(client.byeReason) ||
    OVERSIZED.has(error.code) ||
    OVERSIZED.has(client.lastError?.code));

export const commandError = (error, client) => {
  if (client.fault) return client.fault;
  if (error instanceof ApiError) return error;
  if (error.responseStatus && client.refusal) return refusalError(client.refusal);
  if (client.usable && !error.code) return error;

  const detail = client.byeReason;
  const lost = { detail: detail ?? "The connection was lost" };
  return (
    connectionFault(detail) ??
    new ApiError(isBusy({ detail }) ? "temporarily_refused" : "host_unreachable", lost)
  );
};

const refusedLogin = (refusal, host) => {
  const { code, detail } = refusal;
  if (refusesPasswords({ host, reply: detail })) return new ApiError("microsoft_no_passwords", { detail });
  const isWrong = WRONG_SECRET.test(detail) && !BUSY_CODES.has(code);
  if (!isWrong && (isBusy(refusal) || isCrowded(refusal)))
    return new ApiError("temporarily_refused", { detail });
  const isUnsupported = code === "PRIVACYREQUIRED" || NO_PASSWORD_LOGIN.test(detail);
  return new ApiError(isUnsupported ? "login_unsupported" : "auth_failed", { detail });
};

const NETWORK_FAULTS = {
  ECONNREFUSED: "Nothing answers on that port",
  CONNECT_TIMEOUT: "The server did not answer",
  GREETING_TIMEOUT: "The server sent no greeting. Check the port and the security setting",
  ClosedAfterConnectText: "The server hung up. Check the port and the security setting",
};

export const loginError = (error, client, host) => {
  if (client.fault) return client.fault;
  if (error instanceof ApiError) return error;
  if (error.tlsFailed) return new ApiError("tls_failed", { detail: error.reason ?? error.message });
  if (/^ERR_(SSL|TLS)|^EPROTO$/.test(error.code)) return new ApiError("tls_failed", { detail: error.reason });
  // imapflow sets this for every NO, [UNAVAILABLE] included, and also where it sent no login at all.
  if (error.authenticationFailed && error.responseStatus) return refusedLogin(client.refusal ?? {}, host);
  if (error.authenticationFailed && !client.byeReason) {
    const detail = client.capabilities.has("STARTTLS") ? "Choose STARTTLS or SSL as the security" : undefined;
    return new ApiError("login_unsupported", { detail });
  }
  const detail = client.byeReason;
  if (isCrowded({ detail })) return new ApiError("temporarily_refused", { detail });
  if (detail) return connectionFault(detail) ?? refusalError({ detail });
  return new ApiError("host_unreachable", { detail: NETWORK_FAULTS[error.code] ?? error.message });
};
