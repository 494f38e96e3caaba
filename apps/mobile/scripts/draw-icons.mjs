// Draws the app's icons from assets/mark.svg. Run `node scripts/draw-icons.mjs` after changing it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BRAND = '#2451c7';
const asset = (name) => fileURLToPath(new URL(`../assets/${name}`, import.meta.url));

// `mark` and `corner` are fractions of the side. Android masks an adaptive icon to its middle 61%.
const icons = [
  { name: 'icon.png', side: 1024, mark: 0.8, ground: BRAND, corner: 0, opaque: true },
  { name: 'adaptive-icon.png', side: 1024, mark: 0.56, ground: 'none', corner: 0 },
  { name: 'splash.png', side: 512, mark: 0.8, ground: BRAND, corner: 0.24 },
  { name: 'favicon.png', side: 96, mark: 0.9, ground: BRAND, corner: 0.24 },
];

for (const { name, side, mark, ground, corner, opaque } of icons) {
  const tile = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">
    <rect width="${side}" height="${side}" rx="${side * corner}" fill="${ground}"/></svg>`;
  const input = await sharp(asset('mark.svg'), { density: 1200 })
    .resize(Math.round(side * mark))
    .toBuffer();
  const image = sharp(new TextEncoder().encode(tile)).composite([{ input }]);
  // The App Store refuses an icon with an alpha channel.
  await (opaque ? image.removeAlpha() : image).png().toFile(asset(name));
}
