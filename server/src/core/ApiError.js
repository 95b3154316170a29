import { ERROR_CODES } from "../../../common/errorCodes.js";

/** The one error shape. `extra` holds the optional fields of `docs/api.md`, such as `detail`. */
export class ApiError extends Error {
  constructor(code, extra = {}) {
    const [status, message] = ERROR_CODES[code];
    super(extra.message ?? message);
    this.code = code;
    this.status = status;
    this.extra = extra;
  }

  /** The same error, saying whether IMAP or SMTP gave it. */
  from(service) {
    return new ApiError(this.code, { ...this.extra, service });
  }

  toJSON() {
    return { ...this.extra, code: this.code, message: this.message };
  }
}
