import { getDocumentAsync } from "expo-document-picker";
import { fileSize } from "./files";

/** Opens the system's picker. Gives `[{ uri, name, mimeType, size }]`, empty if the user backs out. */
export const pickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true, base64: false });
  return Promise.all(
    (assets ?? []).map(async ({ uri, name, mimeType, size }) => ({
      uri,
      name,
      mimeType: mimeType || "application/octet-stream",
      // Some Android document providers give no size.
      size: size ?? (await fileSize(uri)),
    })),
  );
};
