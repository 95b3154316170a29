import { parentPort, workerData } from "node:worker_threads";
import { HTML_JOBS } from "./htmlJobs.js";

parentPort.postMessage(HTML_JOBS[workerData.job](...workerData.args));
