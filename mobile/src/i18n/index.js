import accounts from "./en/accounts";
import common from "./en/common";
import compose from "./en/compose";
import people from "./en/people";
import reading from "./en/reading";

const TEXTS = { ...common, ...accounts, ...people, ...reading, ...compose };

/** A text is a string with `{name}` slots, or a function of the values. */
export const t = (key, values = {}) => {
  const text = TEXTS[key];
  if (text === undefined) throw new Error(`No text for "${key}"`);
  return typeof text === "function" ? text(values) : text.replace(/\{(\w+)\}/g, (_, name) => values[name]);
};
