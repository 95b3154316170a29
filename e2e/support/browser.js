import { findProgram } from "../../tools/setup/shell.js";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

const findChromium = () => {
  const found = process.env.CHROMIUM ?? NAMES.map(findProgram).find(Boolean);
  if (!found) throw new Error("Chromium is missing. Install Debian's chromium, or set CHROMIUM to its path.");
  return found;
};

/** The system's Chromium, kept from talking to anything but this machine. */
export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--no-first-run",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
  ],
});
