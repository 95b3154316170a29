// A phone's own TextDecoder has no UTF-16.
import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";

const PAGE_BYTES = 16 * 1024;

/**
 * Reads a text file a page at a time, so that its size never matters. `read(start, length)` gives bytes.
 * Each call of the result gives `{ text, isLast }`; a page ends at a line break where it has one.
 */
export const textPages = (read) => {
  let decoder;
  let offset = 0;
  let carried = "";

  return async () => {
    const bytes = await read(offset, PAGE_BYTES);
    const isLast = bytes.length < PAGE_BYTES;
    offset += bytes.length;
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? "utf-8");

    const text = carried + decoder.decode(bytes, { stream: !isLast });
    const lineEnd = isLast ? -1 : text.lastIndexOf("\n");
    carried = lineEnd < 0 ? "" : text.slice(lineEnd + 1);
    return { text: (lineEnd < 0 ? text : text.slice(0, lineEnd)).replace(/\r(\n|$)/g, "$1"), isLast };
  };
};
