import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { createLimiter } from "../../core/limiter.js";
import { HTML_JOBS } from "./htmlJobs.js";
import { wordsOf } from "./scanHtml.js";

// Above this a job runs on a thread of its own, so that one huge message cannot hold up other accounts.
const INLINE_LENGTH = 150_000;
const WORKER_MS = 10_000;
const WORKER_LIMITS = { maxOldGenerationSizeMb: 384 };

const inTurn = createLimiter(2);

const runInWorker = async (job, args) => {
  const worker = new Worker(new URL("./htmlWorker.js", import.meta.url), {
    workerData: { job, args },
    resourceLimits: WORKER_LIMITS,
    execArgv: [],
  });
  worker.on("error", () => {});
  try {
    const [result] = await once(worker, "message", { signal: AbortSignal.timeout(WORKER_MS) });
    return result;
  } finally {
    worker.terminate();
  }
};

/** Gives null if the HTML is past the limits on nesting, time or memory. */
const run = async (job, htmls, ...rest) => {
  const length = htmls.reduce((sum, html) => sum + html.length, 0);
  try {
    if (length <= INLINE_LENGTH) return HTML_JOBS[job](htmls, ...rest);
    return await inTurn(() => runInWorker(job, [htmls, ...rest]));
  } catch {
    return null;
  }
};

export const sanitisedHtmlOf = (htmls, embedded) => run("sanitise", htmls, embedded);

export const plainTextOf = async (htmls) => (await run("toText", htmls)) ?? htmls.map(wordsOf).join("\n\n");
