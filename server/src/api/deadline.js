import { ApiError } from "../core/ApiError.js";

// A route that was told to stop gets this long to give its own, more exact, error.
const GRACE_MS = 250;

/**
 * Sets `res.locals.signal`, which aborts at the deadline, on an error or when the caller goes away, and `res.locals.deadline`:
 * `extend()` starts the time again, for transfers that are making progress, and `lift()` removes it.
 */
export const deadline = (ms) => (req, res, next) => {
  const controller = new AbortController();
  const stop = () => controller.abort(new ApiError("timeout"));

  const giveUp = () => {
    if (res.headersSent) return res.destroy();
    if (!req.complete) res.set("Connection", "close");
    return res.status(controller.signal.reason.status).json({ error: controller.signal.reason });
  };

  let graceTimer;
  const timer = setTimeout(() => {
    stop();
    graceTimer = setTimeout(giveUp, GRACE_MS);
  }, ms);
  const lift = () => [timer, graceTimer].forEach(clearTimeout);

  res.on("close", () => {
    lift();
    if (!res.writableFinished || res.statusCode >= 400) stop();
  });
  res.locals.signal = controller.signal;
  res.locals.deadline = { extend: () => controller.signal.aborted || timer.refresh(), lift };
  next();
};
