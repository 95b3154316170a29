/** Each call into SQLite crosses the phone's bridge, so many rows travel as one JSON parameter. */

export const json = JSON.stringify;

/** For `x IN ${LIST}`, with a JSON array as the parameter. */
export const LIST = "(SELECT value FROM json_each(?))";

/**
 * A subquery over a JSON array of arrays, whose elements get these column names.
 * The OFFSET keeps SQLite from flattening the inner query, which would parse each row once for every column.
 */
export const rowsOf = (columns) =>
  `(SELECT ${columns.map((column, index) => `item ->> '$[${index}]' AS ${column}`).join(", ")}
    FROM (SELECT jsonb(value) AS item FROM json_each(?) LIMIT -1 OFFSET 0))`;

export const insertRows = async (db, table, columns, rows) => {
  if (!rows.length) return;
  await db.run(`INSERT INTO ${table} (${columns.join(", ")}) SELECT * FROM ${rowsOf(columns)}`, [json(rows)]);
};

/** Each row holds the values of `keys`, then those of `columns`. */
export const updateRows = async (db, table, keys, columns, rows) => {
  if (!rows.length) return;
  await db.run(
    `UPDATE ${table} SET ${columns.map((column) => `${column} = new.${column}`).join(", ")}
     FROM ${rowsOf([...keys, ...columns])} AS new
     WHERE ${keys.map((key) => `${table}.${key} = new.${key}`).join(" AND ")}`,
    [json(rows)],
  );
};

export const deleteRows = async (db, table, keys, rows) => {
  if (!rows.length) return;
  await db.run(`DELETE FROM ${table} WHERE (${keys.join(", ")}) IN ${rowsOf(keys)}`, [json(rows)]);
};

/** `record`'s keys are column names from the code; its arrays and objects are stored as JSON. */
export const insertRecord = (db, table, record) =>
  insertRows(db, table, Object.keys(record), [Object.values(record)]);

export const updateRecord = (db, table, id, record) =>
  updateRows(db, table, ["id"], Object.keys(record), [[id, ...Object.values(record)]]);

/** Many rows as arrays, read back as one JSON value. `select` lists the columns, and `rest` starts at FROM. */
export const readRows = async (db, select, rest, params) => {
  const [{ rows }] = await db.all(`SELECT json_group_array(json_array(${select})) AS rows ${rest}`, params);
  return JSON.parse(rows);
};

export const chunksOf = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
