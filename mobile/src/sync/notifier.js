const QUIET_MS = 600;

/** Tells the screens what to read again: at once after a person's own action, and at a calm pace during sync. */
export const createNotifier = (clock) => {
  const listeners = new Set();
  const waiting = new Set();
  let timer = null;

  const now = (...tags) => {
    for (const tag of tags) waiting.delete(tag);
    for (const listener of listeners) listener(tags);
  };

  const release = () => {
    timer = waiting.size ? clock.setTimeout(release, QUIET_MS) : null;
    if (waiting.size) now(...waiting);
  };

  return {
    now,
    soon: (...tags) => {
      for (const tag of tags) waiting.add(tag);
      if (timer === null) release();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => {
      listeners.clear();
      clock.clearTimeout(timer);
    },
  };
};
