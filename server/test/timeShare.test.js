import assert from "node:assert/strict";
import { test } from "node:test";
import { createTimeShare } from "../src/core/timeShare.js";

const runJob = async (turn, rank, steps, log) => {
  for (let step = 0; step < steps; step += 1) {
    await turn(rank);
    log.push(rank);
  }
};

test("jobs finish one after another by rank, and other work runs between their slices", async () => {
  const turn = createTimeShare({ sliceMs: 0 });
  const log = [];
  const jobs = [3, 1, 2].map((rank) => runJob(turn, rank, 3, log));
  setImmediate(() => setImmediate(() => log.push("other")));
  await Promise.all(jobs);
  assert.ok(log.indexOf("other") > 0 && log.indexOf("other") <= 2, log.join());
  assert.deepEqual(
    log.filter((entry) => entry !== "other"),
    [1, 1, 1, 2, 2, 2, 3, 3, 3],
  );
});

test("a job that waits for its server holds nobody up", async () => {
  const turn = createTimeShare({ sliceMs: 3_600_000 });
  const log = [];
  await runJob(turn, 1, 1, log);
  await runJob(turn, 2, 2, log);
  assert.deepEqual(log, [1, 2, 2]);
});
