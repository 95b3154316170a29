/**
 * Shares the one thread between jobs that compute in many small steps. Left to interleave, they would all finish
 * last, and with hundreds of them one pass of the event loop would take seconds, starving logins and new callers.
 *
 * Gives `turn(rank)`, to call before each step. It returns a promise if the step must wait. The lowest rank goes
 * first, and a job that is waiting for its server holds nobody up.
 */
export const createTimeShare = ({ sliceMs }) => {
  const waiting = [];
  let running = { rank: Infinity, until: 0 };

  const startSlice = () => {
    const { rank, resolve } = waiting.shift();
    running = { rank, until: performance.now() + sliceMs };
    resolve();
    if (waiting.length > 0) setImmediate(startSlice);
  };

  return (rank) => {
    if (rank <= running.rank && performance.now() < running.until) return undefined;
    return new Promise((resolve) => {
      if (waiting.length === 0) setImmediate(startSlice);
      waiting.splice(waiting.findLastIndex((other) => other.rank <= rank) + 1, 0, { rank, resolve });
    });
  };
};
