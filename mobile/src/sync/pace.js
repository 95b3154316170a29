// A request must end well within the deadline, and a tap waits for the page that is being stored.
const FETCH_MS = 3000;
const STORE_MS = 250;

/** Aims a size at taking `aimMs`. It grows threefold at most, and a short page never shrinks it unless it was slow. */
const createGauge = ({ first, least, most, aimMs }) => {
  const gauge = { size: first };
  gauge.time = async (count, work) => {
    const started = Date.now();
    const result = await work();
    const took = Math.max(Date.now() - started, 1);
    const fitting = Math.ceil(count * Math.min(3, aimMs / took));
    if (took < aimMs) gauge.size = Math.min(most, Math.max(gauge.size, fitting));
    else if (took > 2 * aimMs) gauge.size = Math.max(least, fitting);
    return result;
  };
  return gauge;
};

/** A page size that starts small and follows the slower of the server and this device. */
export const createPace = ({ first, most }) => {
  const server = createGauge({ first, least: Math.ceil(first / 4), most, aimMs: FETCH_MS });
  // Every commit rewrites much of the indexes, so tiny pages would multiply the writing.
  const device = createGauge({ first: most, least: Math.ceil(most / 4), most, aimMs: STORE_MS });
  return { size: () => Math.min(server.size, device.size), fetching: server.time, storing: device.time };
};
