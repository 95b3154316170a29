import { ERROR_CODES } from "../../../common/errorCodes.js";

const DEVICE_MESSAGES = {
  backend_unreachable: "Cannot reach the app's backend",
  account_exists: "This account has been added already",
  account_missing: "This account has been removed",
  identity_missing: "The sender of this message has been removed. Edit it and choose another",
  invalid_draft: "The message cannot be sent as it is",
  already_sending: "This message is already on its way",
  read_only_account: "This account was added for reading only",
  file_missing: "An attachment is no longer available. Edit the message and attach it again",
  sent_before_edit: "This message had already been sent before you edited it, so your changes were not",
  unexpected: "Something went wrong",
};

/** An error in the backend's shape, whether it came from there or arose on the device. */
export class MailError extends Error {
  constructor(code, extra = {}) {
    super(extra.message ?? DEVICE_MESSAGES[code] ?? ERROR_CODES[code]?.[1]);
    Object.assign(this, extra, { code });
    this.extra = extra;
  }

  toJSON() {
    return { ...this.extra, code: this.code, message: this.message };
  }
}

/** Turns anything thrown into plain data with a `message` that a person can read. */
export const describeError = (error) => {
  if (error instanceof MailError) return error.toJSON();
  if (error?.code in DEVICE_MESSAGES || error?.code in ERROR_CODES) return { ...error };
  return new MailError("unexpected", { detail: String(error?.message ?? error) }).toJSON();
};
