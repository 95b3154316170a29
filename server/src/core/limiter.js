/** Gives a function that runs tasks, at most `max` at a time, in order of arrival. */
export const createLimiter = (max) => {
  const waiting = [];
  let free = max;

  return async (task) => {
    if (free > 0) free -= 1;
    else await new Promise((resolve) => waiting.push(resolve));
    try {
      return await task();
    } finally {
      if (waiting.length > 0) waiting.shift()();
      else free += 1;
    }
  };
};
