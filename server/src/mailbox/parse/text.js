import { isAscii, isUtf8 } from "node:buffer";
import libmime from "libmime";
import { decode, normalizeCharset } from "libmime/lib/charset.js";

// Labels that say nothing, or that mailers put on whatever bytes they have.
const VAGUE_CHARSET = /^$|utf-?8|ascii|unknown|default|undefined|ansi_x3|^(iso-8859-1|windows-1252|latin1)$/i;
const JIS_ESCAPE = "\x1b$B";
const ENCODED_WORD_START = /=\?([^?\s]+)\?([bq])\?/gi;
const INVISIBLE = /[\u00ad\u200b\u202a-\u202e\u2060\u2066-\u2069\ufeff]|\u034f|(?<!\S)[\u200c-\u200f]+/g;
const SPACES = /[\s\0-\x1f\x7f-\x9f]+/g;
const UNTIDY = /[^ -~\xae-\u034e]| {2}/;

/** True if the bytes hold more well-formed UTF-8 characters than broken ones, as a cut or damaged text does. */
const isMostlyUtf8 = (bytes) => {
  const wide = bytes.toString("utf8", 0, 65_536).replace(/[\0-\x7f]+/g, "");
  return wide.replaceAll("\ufffd", "").length * 2 >= Math.max(wide.length, 1);
};

const guessCharset = (bytes) => {
  if (isAscii(bytes)) return bytes.includes(JIS_ESCAPE) ? "iso-2022-jp" : "utf-8";
  return isUtf8(bytes) || isMostlyUtf8(bytes) ? "utf-8" : "windows-1252";
};

/** The one place where bytes become text. A missing or vague `charset` is settled by the bytes. */
export const decodeText = (bytes, charset) =>
  decode(bytes, !charset || VAGUE_CHARSET.test(normalizeCharset(charset)) ? guessCharset(bytes) : charset);

/** Whether raw header bytes can only be read with the charset of the message's body. */
export const needsCharset = (bytes) => !isUtf8(bytes);

/** Raw headers as text. Each field is judged alone, since a mailing list may add UTF-8 to an older charset. */
export const decodeRawHeaders = (bytes, charset) => {
  if (!needsCharset(bytes)) return decodeText(bytes);
  return bytes
    .toString("latin1")
    .split(/\n(?![ \t])/)
    .map((field) => Buffer.from(field, "latin1"))
    .map((field) => decodeText(field, needsCharset(field) ? charset : undefined))
    .join("\n");
};

/** RFC 2047 words, also under a false label or with a character split between a B word and a Q word. */
export const decodeWords = (value) => {
  if (!value.includes("=?")) return value;
  const text = libmime.decodeWords(value);
  if (!text.includes("\ufffd") || /[^\0-\x7f]/.test(value)) return text;
  const [[, label]] = value.matchAll(ENCODED_WORD_START);
  const bytes = libmime.decodeWords(value.replace(ENCODED_WORD_START, "=?binary?$2?"));
  return decodeText(Buffer.from(bytes, "latin1"), label);
};

/** One line of at most `maxLength` units, without control characters, padding marks or half a character. */
export const oneLine = (text, maxLength) => {
  const line = (UNTIDY.test(text) ? text.replace(INVISIBLE, "").replace(SPACES, " ") : text).trim();
  if (line.length <= maxLength) return line;
  return line
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd();
};
