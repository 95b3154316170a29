/**
 * Gives the first of `attempts`, in their order, that has a result, or null. They all run at once, and one that
 * fails has none. Once any has a result, better ones get only `patienceMs` more, so a silent port delays little.
 */
export const preferred = (attempts, patienceMs) =>
  new Promise((resolve) => {
    const results = attempts.map(() => undefined);
    let timer;

    const finish = () => {
      clearTimeout(timer);
      resolve(results.find(Boolean) ?? null);
    };
    const review = () => {
      const firstOpen = results.findIndex((result) => result !== null);
      if (firstOpen === -1 || results[firstOpen]) finish();
      else if (results.some(Boolean)) timer ??= setTimeout(finish, patienceMs);
    };

    attempts.forEach(async (attempt, index) => {
      results[index] = (await attempt.catch(() => null)) ?? null;
      review();
    });
    review();
  });
