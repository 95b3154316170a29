import { fetchEach } from "./fetchEach.js";

const STRUCTURE = { names: ["BODYSTRUCTURE"], needs: "bodyStructure" };

/** Calls `onRow({ uid, bodyStructure, bytes? })`, with up to `maxLength` bytes of part 1 if that is given. */
export const readStructures = (pool, { uids, maxLength, onRow, ...place }) => {
  const queries = maxLength ? [{ ...STRUCTURE, section: "1", maxLength }, STRUCTURE] : [STRUCTURE];
  return fetchEach(pool, place, uids, queries, onRow);
};

/** Calls `onRow({ uid, bytes })` with up to `maxLength` bytes of a section, still transfer-encoded. */
export const readSections = (pool, { uids, section, start, maxLength, onRow, ...place }) =>
  fetchEach(pool, place, uids, [{ section, start, maxLength, needs: "bytes" }], onRow);
