const PAGE_BYTES = 16 * 1024;

/**
 * Reads a text file a page at a time, so that its size never matters. `read(start, length)` gives bytes.
 * Each call of the result gives `{ text, isLast }`; a page ends at a line break where it has one.
 * Phones decode only UTF-8, so another charset rejects, and the file is offered for sharing instead.
 */
export const textPages = (read) => {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let offset = 0;
  let carried = "";

  return async () => {
    const bytes = await read(offset, PAGE_BYTES);
    const isLast = bytes.length < PAGE_BYTES;
    offset += bytes.length;

    const text = carried + decoder.decode(bytes, { stream: !isLast });
    const lineEnd = isLast ? -1 : text.lastIndexOf("\n");
    carried = lineEnd < 0 ? "" : text.slice(lineEnd + 1);
    return { text: (lineEnd < 0 ? text : text.slice(0, lineEnd)).replace(/\r(\n|$)/g, "$1"), isLast };
  };
};
