/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_CHARACTERS = 60;

/** A sender's file name as one harmless path segment. A long one loses its start, to keep its extension. */
export const safeFileName = (fileName) => {
  const plain = fileName.replace(/[\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|%#]/gu, "_");
  return (
    [...plain]
      .slice(-MAX_CHARACTERS)
      .join("")
      .replace(/^[.\s]+/, "")
      .trim() || "attachment"
  );
};
