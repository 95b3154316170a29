import { fork } from "node:child_process";
import { once } from "node:events";

const MAIN = new URL("../../server/src/main.js", import.meta.url);

/** The real backend as a child process on a free loopback port. It ends when this process does. */
export const forkBackend = async (env) => {
  const child = fork(MAIN, {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", ...env },
    execArgv: [],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const kill = () => child.kill("SIGKILL");
  process.once("exit", kill);
  const exited = once(child, "exit").finally(() => process.off("exit", kill));
  const [{ url }] = await Promise.race([
    once(child, "message"),
    exited.then(([code]) => Promise.reject(new Error(`The backend exited with code ${code}`))),
  ]);
  return {
    url,
    pid: child.pid,
    stop: async () => {
      kill();
      await exited;
    },
  };
};
