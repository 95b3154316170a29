/**
 * A stranger's HTML and CSS are parsed on other threads, under limits on time and memory, so that no message can
 * hold up other accounts or end the process.
 */
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import pLimit from "p-limit";
import { wordsOf } from "./scanHtml.js";

const MAX_THREADS = 3;
const IDLE_MS = 5 * 60_000;
const MEMORY = { maxOldGenerationSizeMb: 384 };
const BASE_MS = 5000;
const SLOWEST_CHARACTERS_PER_MS = 1000;

const inTurn = pLimit(MAX_THREADS);
/** Waiting threads, with the timer that ends each. */
const idle = new Map();

const takeThread = async () => {
  for (const [thread, timer] of idle) {
    clearTimeout(timer);
    idle.delete(thread);
    thread.ref();
    return thread;
  }
  const thread = new Worker(new URL("./htmlWorker.js", import.meta.url), {
    resourceLimits: MEMORY,
    execArgv: [],
  });
  thread.on("error", () => {});
  await once(thread, "message");
  return thread;
};

const keepThread = (thread) => {
  const end = () => idle.delete(thread) && thread.terminate();
  idle.set(thread, setTimeout(end, IDLE_MS).unref());
  thread.unref();
};

/** Gives null if the HTML is past the limits on nesting, time or memory. */
const run = (job, htmls, ...rest) =>
  inTurn(async () => {
    const thread = await takeThread();
    const length = htmls.reduce((sum, html) => sum + html.length, 0);
    const signal = AbortSignal.timeout(BASE_MS + Math.ceil(length / SLOWEST_CHARACTERS_PER_MS));
    try {
      thread.postMessage({ job, args: [htmls, ...rest] });
      const [result] = await once(thread, "message", { signal });
      keepThread(thread);
      return result;
    } catch {
      thread.terminate();
      return null;
    }
  });

export const sanitisedHtmlOf = (htmls, embedded) => run("sanitise", htmls, embedded);

export const plainTextOf = async (htmls) => (await run("toText", htmls)) ?? htmls.map(wordsOf).join("\n\n");
