import * as FileSystem from "expo-file-system/legacy";
import { shareAsync } from "expo-sharing";
import { safeFileName } from "../utils/safeFileName";

/** Other apps show a file's own name, so they get a named copy, which is erased with the account's cache. */
export const shareFile = async (uri, { fileName, mimeType }) => {
  const folder = `${uri}.shared`;
  const copy = `${folder}/${encodeURIComponent(safeFileName(fileName))}`;
  await FileSystem.makeDirectoryAsync(folder, { intermediates: true });
  await FileSystem.copyAsync({ from: uri, to: copy });
  await shareAsync(copy, { mimeType, dialogTitle: fileName });
};
