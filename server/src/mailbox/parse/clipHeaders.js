import { LIMITS } from "../../../../common/limits.js";
import { wholeCharacters } from "./text.js";

const FIELD_BYTES = LIMITS.headerBytes / 8;
const FIELD_END = /\n(?![ \t])|$/;

/** Cuts between entries, so that half an address makes no person and half an id no thread. */
const clipField = (name, field) => {
  if (field.length <= FIELD_BYTES) return field;
  const start = wholeCharacters(Buffer.from(field.slice(0, FIELD_BYTES), "latin1")).toString("latin1");
  if (name === "references") {
    const latest = field.slice(-FIELD_BYTES).replace(/^[^<]*/, "");
    return `${start.slice(0, start.indexOf(">") + 1) || `${name}:`} ${latest}`;
  }
  return start.includes(",") ? start.slice(0, start.lastIndexOf(",")) : start;
};

/** Headers past the size limit, reduced to a bounded piece of the first field of each of the `names`. */
export const clipHeaders = (bytes, names) => {
  const text = bytes.toString("latin1");
  const fields = names.flatMap((name) => {
    const start = text.search(new RegExp(`^${name} ?:`, "im"));
    const rest = text.slice(start);
    return start < 0
      ? []
      : clipField(name, rest.slice(0, rest.search(FIELD_END))).replace(/[\r\n]{1,2}$/, "");
  });
  return Buffer.from(fields.join("\r\n"), "latin1");
};
