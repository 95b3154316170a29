import multer from "multer";
import { LIMITS } from "../../../common/limits.js";
import { ApiError } from "../core/ApiError.js";
import { readBytes } from "../core/readBytes.js";

const tooLarge = (field, limit) => new ApiError("too_large", { field, detail: `${field}: at most ${limit}` });
const malformed = (field, fault) => new ApiError("bad_request", { field, detail: `${field}: ${fault}` });

/** Keeps files in memory, since the backend stores no mail, and stops as soon as they are too much together. */
const storageWithinTotal = () => {
  let room = LIMITS.attachmentTotalBytes;
  let previous = Promise.resolve();

  const read = async (stream) => {
    const { bytes, cut } = await readBytes(stream.iterator({ destroyOnReturn: false }), room);
    if (cut) throw tooLarge("files", `${LIMITS.attachmentTotalBytes} bytes`);
    room -= bytes.length;
    return { buffer: bytes };
  };

  return {
    // One file can begin before the last has been read, so each waits its turn.
    _handleFile: (_req, { stream }, done) => {
      previous = previous.then(() => read(stream));
      previous.then((file) => done(null, file), done);
    },
    _removeFile: (_req, _file, done) => done(null),
  };
};

// The message may quote embedded images, so it gets as much room as the files.
const UPLOAD_LIMITS = { fields: 1, fieldSize: LIMITS.attachmentTotalBytes, files: LIMITS.attachmentCount };

const uploadError = (error) => {
  if (error instanceof ApiError) return error;
  if (error.code === "LIMIT_FIELD_VALUE") return tooLarge("message", `${UPLOAD_LIMITS.fieldSize} bytes`);
  if (error.code === "LIMIT_FILE_COUNT") return tooLarge("files", `${UPLOAD_LIMITS.files} files`);
  return malformed(error.field ?? "body", "Expected one `message` field, and `files` with file names");
};

/** Reads the form of `POST /send`, giving its parsed `message` and the bytes of its `files`. */
export const readUpload = async (req, res) => {
  await new Promise((resolve, reject) => {
    const read = multer({ storage: storageWithinTotal(), limits: UPLOAD_LIMITS }).array("files");
    read(req, res, (error) => (error ? reject(uploadError(error)) : resolve()));
    req.on("data", res.locals.deadline.extend);
  });

  try {
    return { message: JSON.parse(req.body.message), files: req.files.map(({ buffer }) => buffer) };
  } catch {
    throw malformed("message", "Expected a form field that holds JSON");
  }
};
