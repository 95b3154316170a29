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

/** Runs jobs one after another. */
export const createTurns = () => {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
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

const QUICK_MS = 3000;
const SLOW_MS = 8000;

/** A page size that starts small and follows the server's speed, so that a slow one still answers within the deadline. */
export const createPace = ({ first, most }) => {
  let size = first;
  return {
    size: () => size,
    time: async (count, request) => {
      const started = Date.now();
      const result = await request();
      const took = Date.now() - started;
      if (took < QUICK_MS) size = Math.min(most, Math.max(size, count * 3));
      else if (took > SLOW_MS) size = Math.max(Math.ceil(first / 4), Math.ceil(count / 2));
      return result;
    },
  };
};
