import assert from "node:assert/strict";
import { test } from "node:test";
import { createBackend } from "../../mobile/src/sync/backend.js";
import { createPace } from "../../mobile/src/sync/pace.js";

/** The page sizes that follow from these milliseconds a message. */
const sizesAt = async (t, { fetchMs, storeMs }) => {
  t.mock.timers.enable({ apis: ["Date"] });
  const pace = createPace({ first: 200, most: 2000 });
  const sizes = [];
  while (sizes.length < 5) {
    const size = sizes[sizes.push(pace.size()) - 1];
    await pace.fetching(size, async () => t.mock.timers.tick(size * fetchMs));
    await pace.storing(size, async () => t.mock.timers.tick(size * storeMs));
  }
  return sizes;
};

const CASES = [
  ["grow to the limit when all is quick", { fetchMs: 0.1, storeMs: 0.1 }, [200, 600, 1800, 2000, 2000]],
  ["stop growing at three seconds a request", { fetchMs: 4, storeMs: 0.1 }, [200, 600, 750, 750, 750]],
  ["shrink for a very slow server", { fetchMs: 50, storeMs: 0.1 }, [200, 60, 60, 60, 60]],
  [
    "shrink for a slow phone, so that taps wait less",
    { fetchMs: 0.1, storeMs: 2 },
    [200, 600, 500, 500, 500],
  ],
];
for (const [name, speeds, expected] of CASES) {
  test(`pages ${name}`, async (t) => assert.deepEqual(await sizesAt(t, speeds), expected));
}

test("a call times out even if fetch never lets go of the body", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const fetch = async () => ({ ok: true, text: () => new Promise(() => {}) });
  const call = createBackend({ fetch, apiUrl: "" }).call("/folders");
  t.mock.timers.tick(60_000);
  await assert.rejects(call, { code: "timeout" });
});
