const OFFLINE = ["backend_unreachable", "host_unreachable", "timeout"];
const PASSING = [
  "temporarily_refused",
  "mailbox_not_connected",
  "rate_limited",
  "server_refused",
  "internal",
];

export const statusFor = (error) => {
  if (!error) return "ok";
  if (error.code === "auth_failed") return "authError";
  return OFFLINE.includes(error.code) ? "offline" : "error";
};

/** When to sync again by ourselves after `failures` failures in a row, or null if only the user can help. */
export const retryDelayFor = (error, failures) => {
  const doubled = (first, most) => Math.min(first * 2 ** (failures - 1), most);
  if (error.code === "backend_unreachable") return doubled(1000, 15_000);
  if (error.code === "folder_renumbered") return doubled(1000, 300_000);
  if (OFFLINE.includes(error.code)) return doubled(5000, 300_000);
  return PASSING.includes(error.code) ? Math.max(error.retryAfterMs ?? 0, doubled(30_000, 900_000)) : null;
};

/** A round's first failed folder as the account's error. A folder that was just removed is none. */
export const errorForFolders = (failures) => {
  const { folder, error } = failures.find((failure) => failure.error.code !== "folder_missing") ?? {};
  return error ? { ...error.toJSON(), message: `${folder.name}: ${error.message}` } : null;
};
