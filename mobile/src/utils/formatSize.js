const UNITS = ["B", "KB", "MB", "GB"];

export const formatSize = (bytes) => {
  let size = bytes;
  let unit = 0;
  for (; size >= 1000 && unit < UNITS.length - 1; unit += 1) size /= 1024;
  return `${Number(size.toFixed(size < 100 ? 1 : 0))} ${UNITS[unit]}`;
};
