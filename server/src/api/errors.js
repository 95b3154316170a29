import { LIMITS } from "../../../common/limits.js";
import { ApiError } from "../core/ApiError.js";

const asApiError = (error) => {
  if (error instanceof ApiError) return error;
  if (error?.type === "entity.too.large") {
    return new ApiError("too_large", { field: "body", detail: `body: at most ${LIMITS.requestBytes} bytes` });
  }
  if (error instanceof URIError)
    return new ApiError("bad_request", { field: "path", detail: "path: Not a valid URL" });
  // The JSON parser marks the caller's faults with `expose`. Its message quotes the body, so it is not passed on.
  if (error?.expose)
    return new ApiError("bad_request", { field: "body", detail: "body: Not valid JSON in UTF-8" });
  return new ApiError("internal");
};

export const notFound = () => {
  throw new ApiError("not_found");
};

export const answerErrors = (log) => (error, _req, res, _next) => {
  const { signal } = res.locals;
  const answer = asApiError(signal?.aborted && !(error instanceof ApiError) ? signal.reason : error);
  res.locals.errorCode = answer.code;
  if (answer.code === "internal") log.error({ err: error }, "A request failed");

  if (!res.headersSent) res.status(answer.status).type("json").json({ error: answer });
  // Half of a download must not look like a whole one.
  else if (!res.writableEnded) res.destroy();
};
