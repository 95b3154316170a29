import { ApiError } from "../core/ApiError.js";
import { refusesPasswords } from "../core/microsoft.js";

// Exchange with NTLM alone: "504 5.7.4 Unrecognized authentication type". Postfix: "503 5.5.1 Error: authentication
// not enabled", and before TLS "530 5.7.0 Must issue a STARTTLS command first" or "538 Encryption required".
const NO_PASSWORD_LOGIN = [500, 502, 503, 504, 530, 538];

const isTemporary = ({ responseCode }) => responseCode >= 400 && responseCode < 500;

// nodemailer itself refuses a message larger than the SIZE that the server announced.
const isPastSize = ({ code, command }) => code === "EMESSAGE" && command === "MAIL FROM";

const loginFault = (error, { host }) => {
  if (refusesPasswords({ host, reply: error.response })) return "microsoft_no_passwords";
  return NO_PASSWORD_LOGIN.includes(error.responseCode) ? "login_unsupported" : "auth_failed";
};

const faultOf = (error, server) => {
  if (error.command === "STARTTLS" || error.code === "ETLS" || error.library) return "tls_failed";
  if (isTemporary(error)) return "temporarily_refused";
  if (error.code === "EAUTH") return loginFault(error, server);
  if (error.rejectedErrors) return "recipients_refused";
  if (error.response) return "server_refused";
  if (isPastSize(error)) return "too_large";
  // An SSL port waits for the client to speak first, so a plain connection to it hears no greeting.
  if (error.timeoutType === "GREETING_TIMEOUT" && server.security !== "ssl") return "tls_failed";
  return error.timeoutType ? "timeout" : "host_unreachable";
};

export const refusalsOf = ({ rejectedErrors = [] }) =>
  rejectedErrors.map(({ recipient, response }) => ({ address: recipient, detail: response }));

const detailOf = (error, { host, port }) => {
  if (error.rejectedErrors) {
    return refusalsOf(error)
      .map(({ address, detail }) => `${address}: ${detail}`)
      .join("\n");
  }
  if (isPastSize(error)) return `The message is larger than ${host} accepts`;
  return error.response ?? `No usable answer from ${host}, port ${port}`;
};

/** Turns what nodemailer, the socket or the host guard threw into the API's error. */
export const smtpError = (error, server) =>
  error instanceof ApiError
    ? error.from("smtp")
    : new ApiError(faultOf(error, server), { service: "smtp", detail: detailOf(error, server) });
