import { fetchEach, fetching } from "./fetchEach.js";

/** Calls `onRow({ uid, bodyStructure?, bytes? })`, with up to `maxLength` bytes of part 1 if that is given. */
export const readStructures = (pool, { uids, maxLength, onRow, ...place }) => {
  const bodyParts = maxLength ? [{ key: "1", maxLength }] : [];
  // imapflow drops a structure that is nested too deeply; such a row differs from a flag change by having no flags.
  const isAnswer = (row) => Boolean(row.bodyStructure || row.bodyParts) || !row.flags;
  const request = {
    fetch: fetching({ bodyStructure: true, bodyParts }, isAnswer),
    lighter: fetching({ bodyStructure: true }, isAnswer),
  };
  return fetchEach(pool, place, uids, request, ({ uid, bodyStructure, bodyParts: parts }) =>
    onRow({ uid, bodyStructure, bytes: parts?.get("1") || undefined }),
  );
};

/** Calls `onRow({ uid, bytes })` with up to `maxLength` bytes of a section, still transfer-encoded. */
export const readSections = (pool, { uids, section, start = 0, maxLength, onRow, ...place }) => {
  const fetch = fetching({ bodyParts: [{ key: section, start, maxLength }] }, (row) =>
    row.bodyParts?.get(section),
  );
  return fetchEach(pool, place, uids, { fetch }, ({ uid, bodyParts }) =>
    onRow({ uid, bytes: bodyParts.get(section) }),
  );
};
