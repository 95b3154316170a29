import { startBackend } from "./backend.js";

/** Runs the backend as this process's job, with its settings from the environment. */
export const runBackend = async (options) => {
  const backend = await startBackend({ env: process.env, ...options }).catch((error) => {
    const hint = error.code === "EADDRINUSE" ? ". Set PORT to a free one." : "";
    console.error(`The backend could not start. ${error.message}${hint}`);
    process.exit(1);
  });

  const stop = () => backend.close().finally(() => process.exit());
  // "disconnect" comes when a parent that forked this process has gone.
  for (const event of ["SIGINT", "SIGTERM", "disconnect"]) process.once(event, stop);
  return backend;
};
