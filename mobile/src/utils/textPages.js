const PAGE_BYTES = 16 * 1024;

/** A file names no charset. Phones decode only UTF-8, so there the other two end in "Preview not available". */
const charsetOf = (firstBytes, isWhole) => {
  if (firstBytes[0] === 0xff && firstBytes[1] === 0xfe) return "utf-16le";
  if (firstBytes[0] === 0xfe && firstBytes[1] === 0xff) return "utf-16be";
  try {
    new TextDecoder("utf-8", { fatal: true }).decode(firstBytes, { stream: !isWhole });
    return "utf-8";
  } catch {
    return "windows-1252";
  }
};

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
    decoder ??= new TextDecoder(charsetOf(bytes, isLast));

    const text = carried + decoder.decode(bytes, { stream: !isLast });
    const lineEnd = isLast ? -1 : text.lastIndexOf("\n");
    carried = lineEnd < 0 ? "" : text.slice(lineEnd + 1);
    return { text: (lineEnd < 0 ? text : text.slice(0, lineEnd)).replace(/\r(\n|$)/g, "$1"), isLast };
  };
};
