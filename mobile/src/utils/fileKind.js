/** Kind, the MIME types that mean it, and the extensions that do. SVG is a document that can hold scripts. */
const KINDS = [
  [
    "image",
    /^image\/(png|x-png|p?jpe?g|gif|webp|bmp|x-ms-bmp|heic|heif|avif)$/,
    "png jpg jpeg gif webp bmp heic heif avif",
  ],
  ["pdf", /^application\/(x-)?pdf$/, "pdf"],
  [
    "text",
    /^(text\/(?!rtf)|application\/(json|xml|csv|x-yaml)$)/,
    "txt text csv tsv log md json xml yaml yml ics vcf",
  ],
  ["audio", /^audio\//, "mp3 m4a wav ogg flac"],
  ["video", /^video\//, "mp4 mov mkv webm avi"],
  ["archive", /zip|compressed|x-tar|rar$/, "zip gz tgz tar rar 7z"],
];

export const extensionOf = (fileName) => /\.([a-z0-9]{1,5})\s*$/i.exec(fileName)?.[1].toLowerCase() ?? "";

/** The MIME type decides. The extension stands in where the type says nothing, as application/octet-stream does. */
export const fileKind = ({ mimeType, fileName }) => {
  const type = mimeType.trim().toLowerCase();
  const extension = extensionOf(fileName);
  const found =
    KINDS.find(([, types]) => types.test(type)) ??
    KINDS.find(([, , extensions]) => extensions.split(" ").includes(extension));
  return found?.[0] ?? "other";
};
