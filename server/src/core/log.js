import pino from "pino";

/** An error's message and fields can quote an address, a subject or a command, so only its kind and origin are kept. */
const describeError = (error) => ({
  type: error?.name,
  code: error?.code,
  frames: String(error?.stack ?? "")
    .replace(error?.message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "))
    .map((line) => line.trim()),
});

/** Given an error and no words of its own, pino would use the error's message. */
function logMethod([fields, words = "", ...rest], write) {
  write.call(this, fields, words, ...rest);
}

export const createLog = ({ level, stream = process.stderr }) =>
  pino({ level, base: null, serializers: { err: describeError }, hooks: { logMethod } }, stream);
