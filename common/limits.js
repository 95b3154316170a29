const KB = 1024;
const MB = 1024 * KB;

/** Every stated limit, shared by the app and the backend. `docs/limits.md` says what happens past each. */
export const LIMITS = Object.freeze({
  requestBytes: 256 * KB,
  fieldLength: 1024,
  pageMessages: 2500,
  changesPerRequest: 100,
  uidsPerRequest: 5000,

  headerBytes: 256 * KB,
  bodyBytes: 10 * MB,
  mimeDepth: 40,
  mimeParts: 1000,
  recipients: 500,
  references: 1000,
  referencesKept: 30,
  subjectLength: 1000,
  snippetLength: 140,

  attachmentTotalBytes: 25 * MB,
  attachmentCount: 100,
  uploadsAtOnceBytes: 200 * MB,
  downloadWithoutAskingBytes: 25 * MB,

  deadlineMs: 30_000,
});
