// Draws the icons and the splash image from mark.svg: node mobile/assets/render.mjs
import { readFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";

const here = (name) => join(import.meta.dirname, name);
const { glow } = JSON.parse(readFileSync(here("../src/theme/tokens.json"), "utf8"));

const render = async (name, { size, share, ground }) => {
  const mark = await sharp(here("mark.svg"), { density: 800 })
    .resize(Math.round(size * share))
    .toBuffer();
  const create = { width: size, height: size, channels: 4, background: ground ?? "transparent" };
  await sharp({ create }).composite([{ input: mark }]).png({ palette: true }).toFile(here(name));
};

await render("icon.png", { size: 1024, share: 0.62, ground: glow });
// Android may mask all but the middle two thirds.
await render("adaptive-icon.png", { size: 1024, share: 0.44 });
await render("splash.png", { size: 512, share: 0.7 });
await render("favicon.png", { size: 64, share: 1 });
