const STATES = new Map([
  ["\\seen", "read"],
  ["\\flagged", "starred"],
  ["\\deleted", "deleted"],
]);

/** `{ read?, starred?, deleted? }`, with only those that are true. Servers send flags in any letter case. */
export const flagStates = (flags = []) => {
  const states = [...flags].map((flag) => STATES.get(flag.toLowerCase())).filter(Boolean);
  return Object.fromEntries(states.map((state) => [state, true]));
};
