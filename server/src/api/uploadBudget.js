import { LIMITS } from "../../../common/limits.js";
import { ApiError } from "../core/ApiError.js";

const ALWAYS_TAKEN_BYTES = 1024 * 1024;
// The files, and a message that quotes embedded images.
const LARGEST_BYTES = 2 * LIMITS.attachmentTotalBytes;

/** A send is held in memory, so the large ones under way share a budget. Past it they are told to come back. */
export const uploadBudget = () => {
  let held = 0;
  return (req, res, next) => {
    const bytes = Math.min(req.get("Content-Length") ?? Infinity, LARGEST_BYTES);
    if (bytes > ALWAYS_TAKEN_BYTES) {
      if (held + bytes > LIMITS.uploadsAtOnceBytes)
        throw new ApiError("temporarily_refused", { detail: "The backend is sending other large messages" });
      // A caller that has gone already would never give its share back.
      res.locals.signal.throwIfAborted();
      held += bytes;
      res.once("close", () => (held -= bytes));
    }
    next();
  };
};
