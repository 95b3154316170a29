/** Reads a part into memory, up to `maxBytes`. `cut` says that there was more. */
export const readBytes = async (mailbox, location, maxBytes) => {
  const chunks = [];
  let length = 0;
  for await (const chunk of await mailbox.openPart(location)) {
    chunks.push(chunk);
    length += chunk.length;
    if (length > maxBytes) break;
  }
  return { bytes: Buffer.concat(chunks, Math.min(length, maxBytes)), cut: length > maxBytes };
};
