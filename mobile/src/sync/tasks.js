/** Runs `work(item)` on what `next()` gives, in a few lanes. After a failure the lanes finish what they hold, and it is thrown. */
export const inLanes = async (count, next, work) => {
  const failures = [];
  const lane = async () => {
    try {
      for (let item; !failures.length && (item = await next());) await work(item);
    } catch (error) {
      failures.push(error);
    }
  };
  await Promise.all(Array.from({ length: count }, lane));
  if (failures.length) throw failures[0];
};

/** A job that runs once at a time. Asking while it runs makes it run once more; the promise covers that too. */
export const createRepeater = (job) => {
  let running = null;
  let again = false;
  const loop = async () => {
    try {
      while (again) {
        again = false;
        await job({ isSuperseded: () => again });
      }
    } finally {
      running = null;
    }
  };
  return {
    run: () => {
      again = true;
      running ??= Promise.resolve().then(loop);
      return running;
    },
    current: () => running,
  };
};
