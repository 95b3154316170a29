import { relative } from "node:path";
import express from "express";

// Expo puts a hash of the content in the name of each file in these folders.
const HASHED = /^(_expo[\\/]static|assets)[\\/]/;

const HEADERS = {
  // Mail is shown in srcdoc frames, which inherit this policy, so images and styles are left to their own.
  "Content-Security-Policy": "script-src 'self' 'wasm-unsafe-eval'; base-uri 'self'; form-action 'none'",
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
  "X-DNS-Prefetch-Control": "off",
  "X-Frame-Options": "SAMEORIGIN",
};

export const webApp = (webDir) =>
  express.static(webDir, {
    cacheControl: false,
    setHeaders: (res, path) => {
      const hashed = HASHED.test(relative(webDir, path));
      res.set({ ...HEADERS, "Cache-Control": hashed ? "public, max-age=31536000, immutable" : "no-cache" });
    },
  });
