import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from "node:crypto";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// The secrets are random, so they need no slow hash. The two purposes give unrelated values.
const derive = (secret, purpose) => Buffer.from(hkdfSync("sha256", secret, "grouped-mail", purpose, 32));

export const newToken = () => randomBytes(32).toString("base64url");

export const hashSecret = (secret) => derive(secret, "name").toString("hex");

export const seal = (secret, value) => {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, derive(secret, "key"), nonce);
  return Buffer.concat([nonce, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()]);
};

/** Gives null if the bytes are damaged. */
export const unseal = (secret, sealed) => {
  try {
    const decipher = createDecipheriv(CIPHER, derive(secret, "key"), sealed.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = Buffer.concat([
      decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
    return JSON.parse(plain.toString());
  } catch {
    return null;
  }
};
