import { isAscii } from "node:buffer";
import { Readable } from "node:stream";
import { ApiError } from "../core/ApiError.js";
import { checkCertificate } from "../core/certificates.js";
import { withSmtpConnection } from "./smtpConnection.js";
import { refusalsOf, smtpError } from "./smtpErrors.js";

const CHUNK_BYTES = 64 * 1024;

const transmit = async (call, { from, to, raw, beforeEnd }) => {
  let failed = false;
  let ended = false;

  // A server delivers nothing before the closing dot, which nodemailer writes when this stream ends.
  async function* chunks() {
    for (let start = 0; start < raw.length; start += CHUNK_BYTES)
      yield raw.subarray(start, start + CHUNK_BYTES);
    if (failed) return;
    await beforeEnd();
    ended = true;
  }

  const data = Readable.from(chunks(), { objectMode: false });
  try {
    return refusalsOf(await call("send", { from, to, size: raw.length, use8BitMime: !isAscii(raw) }, data));
  } catch (error) {
    failed = true;
    data.destroy();
    if (error.code === "ESTREAM")
      throw new ApiError("internal", { detail: "The backend cannot write to its disk" });
    const refusedOutright = error.code === "EMESSAGE" && error.responseCode >= 400;
    throw ended && !refusedOutright ? new ApiError("maybe_sent") : error;
  }
};

/**
 * `send` gives the refused recipients. It awaits `beforeEnd()` just before delivery becomes possible; from then on a
 * lost connection is `maybe_sent`, and any other error means that nothing was delivered.
 */
export const createSmtp = ({ hostGuard, stallMs }) => {
  const loggedIn = (server, signal, work) =>
    withSmtpConnection(server, { hostGuard, stallMs, signal }, async ({ call, socket }) => {
      if (server.security !== "none") checkCertificate(socket, server);
      // Tried even if AUTH is not advertised: skipping it would pass any password.
      await call("login", { user: server.username, pass: server.password });
      return work?.(call);
    }).catch((error) => {
      throw smtpError(signal?.aborted ? signal.reason : error, server);
    });

  return {
    verify: (server, { signal }) => loggedIn(server, signal),
    send: (server, message) => loggedIn(server, undefined, (call) => transmit(call, message)),
  };
};
