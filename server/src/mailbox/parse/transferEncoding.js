import { PassThrough } from "node:stream";
import libbase64 from "libbase64";
import libqp from "libqp";

const CODECS = new Map([
  ["base64", libbase64],
  ["quoted-printable", libqp],
]);

export const decodeTransfer = (bytes, encoding) =>
  CODECS.get(encoding)?.decode(bytes.toString("latin1")) ?? bytes;

export const transferDecoder = (encoding) => new (CODECS.get(encoding)?.Decoder ?? PassThrough)();

/** Base64 turns 57 bytes into a line of 78. */
export const decodedSize = (size, encoding) => (encoding === "base64" ? Math.round((size * 57) / 78) : size);
