/** Reads a stream into memory, up to `maxBytes`. `cut` says that there was more. */
export const readBytes = async (stream, maxBytes) => {
  const chunks = [];
  let length = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    length += chunk.length;
    if (length > maxBytes) break;
  }
  return { bytes: Buffer.concat(chunks, Math.min(length, maxBytes)), cut: length > maxBytes };
};
