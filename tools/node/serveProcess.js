import { spawn } from "node:child_process";
import { once } from "node:events";

/** Starts a `grouped-mail` command on a free port, and gives the address that it prints. */
export const spawnServe = async (command, { env, cwd }) => {
  const child = spawn(command, {
    cwd,
    env: { ...process.env, PORT: "0", ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", (text) => /is at (\S+)/.test(text) && resolve(/is at (\S+)/.exec(text)[1]));
    exited.then(() => reject(new Error(`${command} ended without serving`)), reject);
  });
  return { url, stop: () => child.kill() && exited };
};
