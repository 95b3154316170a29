export const PAGE_SIZE = 30;
const BATCH = 2 * PAGE_SIZE;

export const START = { position: Number.MAX_SAFE_INTEGER, id: 0 };

/**
 * A page of the first row of each `key`, from rows that come newest first.
 * `readRows(from, seen, limit)` returns up to `limit` rows from position `from` down, leaving out the keys in `seen`.
 */
export const firstOfEach = async (cursor, readRows) => {
  const seen = new Set(cursor?.seen);
  const rows = [];
  let from = (cursor ?? START).position;
  for (;;) {
    const batch = await readRows(from, [...seen], BATCH);
    for (const row of batch) {
      from = row.position;
      if (seen.has(row.key)) continue;
      if (rows.length === PAGE_SIZE) return { rows, next: { position: from, seen: [...seen] } };
      seen.add(row.key);
      rows.push(row);
    }
    if (batch.length < BATCH) return { rows, next: null };
  }
};
