import { isUtf8 } from "node:buffer";
import { TextDecoder } from "@exodus/bytes/encoding.js";
import libmime from "libmime";

// Node 20's own decoder, which postal-mime would use, loses the quotes, dashes and euro sign of Windows-1252.
globalThis.TextDecoder = TextDecoder;
// postal-mime exports no way to decode one part, so its module is loaded by file, and its version is pinned.
const decoders = await import(new URL("decode-strings.js", import.meta.resolve("postal-mime")));

const ESCAPE = 0x1b;
const INVISIBLE = /[\u00ad\u200b\u202a-\u202e\u2060\u2066-\u2069\ufeff]|\u034f|(?<!\S)[\u200c-\u200f]+/g;
const SPACES = /[\s\0-\x1f\x7f-\x9f]+/g;
const UNTIDY = /[^ -~\xae-\u034e]| {2}/;

/** `decodeText(bytes, charset?, isHtml?)` is the one place where bytes become text. */
export const { decodeText } = decoders;

export const decodeWords = (value) => (value.includes("=?") ? libmime.decodeWords(value) : value);

/** Text cut at any byte, without what may be half a character: that would make UTF-8 look like another charset. */
export const wholeCharacters = (bytes) => {
  let end = Math.max(bytes.length - 1, 0);
  for (let steps = 0; steps < 3 && end > 0 && bytes[end] >> 6 === 0b10; steps += 1) end -= 1;
  return bytes.subarray(0, end);
};

/** Whether raw header bytes can only be read with the charset of the message's body. ISO-2022-JP has escapes. */
export const needsCharset = (bytes) => !isUtf8(bytes) || bytes.includes(ESCAPE);

/** One line of at most `maxLength` units, without control characters, padding marks or half a character. */
export const oneLine = (text, maxLength) => {
  const line = (UNTIDY.test(text) ? text.replace(INVISIBLE, "").replace(SPACES, " ") : text).trim();
  if (line.length <= maxLength) return line;
  return line
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd();
};
