/** Runs `limit` jobs at a time, in order. A job whose signal is aborted while it waits never starts. */
export const createLimiter = (limit) => {
  const waiting = [];
  let running = 0;

  const startNext = () => {
    while (running < limit && waiting.length > 0) {
      const { job, signal, resolve, reject } = waiting.shift();
      if (signal.aborted) {
        reject(signal.reason);
        continue;
      }
      running += 1;
      Promise.resolve()
        .then(job)
        .then(resolve, reject)
        .finally(() => {
          running -= 1;
          startNext();
        });
    }
  };

  return (job, signal) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, signal, resolve, reject });
      startNext();
    });
};
