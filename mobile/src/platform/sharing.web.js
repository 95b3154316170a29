import { safeFileName } from "../utils/safeFileName";

/** Browsers share few file types, and save any. */
export const shareFile = async (uri, { fileName }) => {
  const link = document.createElement("a");
  link.href = uri;
  link.download = safeFileName(fileName);
  link.click();
};
