import { ApiError } from "../core/ApiError.js";

const isPastLimit = (issue) => issue.code === "too_big" && ["string", "array"].includes(issue.origin);

/** Gives the cleaned value, or throws an error that names the first field that is wrong. */
export const parse = (schema, value) => {
  const result = schema.safeParse(value ?? {});
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue.path.join(".") || "body";
  if (!isPastLimit(issue)) throw new ApiError("bad_request", { field, detail: `${field}: ${issue.message}` });

  const unit = issue.origin === "string" ? "characters" : "entries";
  throw new ApiError("too_large", { field, detail: `${field}: at most ${issue.maximum} ${unit}` });
};
