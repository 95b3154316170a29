import { parentPort } from "node:worker_threads";
import { HTML_JOBS } from "./htmlJobs.js";

parentPort.on("message", ({ job, args }) => {
  try {
    parentPort.postMessage(HTML_JOBS[job](...args));
  } catch {
    // Nested past the limit, or past the stack of a parser.
    parentPort.postMessage(null);
  }
});
parentPort.postMessage("ready");
