import { spawnSync } from "node:child_process";
import { accessSync, constants } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Runs a command to its end, and returns whether it succeeded. Its output goes to stderr unless `stdio` says otherwise. */
export const tryRun = (command, args, { env, ...options } = {}) =>
  spawnSync(command, args, {
    cwd: ROOT,
    stdio: ["ignore", 2, 2],
    shell: process.platform === "win32",
    env: { ...process.env, ...env },
    ...options,
  }).status === 0;

export const run = (command, args, options) => {
  if (!tryRun(command, args, options)) throw new Error(`Failed: ${command} ${args.join(" ")}`);
};

const isProgram = (path) => {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
};

export const findProgram = (name) =>
  [...(process.env.PATH ?? "").split(delimiter), "/usr/sbin", "/usr/local/sbin"]
    .map((folder) => join(folder, name))
    .find(isProgram);
