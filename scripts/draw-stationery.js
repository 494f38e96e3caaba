// Draws the demo lab's letterhead and signatures into apps/server/stationery.
import { openSync } from 'fontkit';
import sharp from 'sharp';
import { fontFile } from '../apps/server/src/pdf/fontFiles.js';

const NAVY = '#1c3f9e';
const SUN = '#f2a51a';

/** Text as outlines, so that no system font is needed. Lengths are in millimetres. */
function lettering(text, x, y, size, fill, { bold = false, anchor = 0 } = {}) {
  const font = openSync(`node_modules/${fontFile('', bold).file}`);
  const { glyphs, positions, advanceWidth } = font.layout(text);
  const scale = size / font.unitsPerEm;
  let pen = -advanceWidth * anchor;
  const outlines = glyphs.map((glyph, index) => {
    const outline = glyph.path.translate(pen, 0).toSVG();
    pen += positions[index].xAdvance;
    return outline;
  });
  const place = `translate(${x} ${y}) scale(${scale} ${-scale})`;
  return `<path transform="${place}" fill="${fill}" d="${outlines.join('')}"/>`;
}

const rays = [-70, -35, 0, 35, 70].map(
  (angle) => `<path d="M23 15v-3" transform="rotate(${angle} 23 23)"/>`,
);

const letterhead = `
  <rect width="210" height="3.5" fill="${NAVY}"/>
  <path d="M17 23a6 6 0 0 1 12 0z" fill="${SUN}"/>
  <g stroke="${SUN}" stroke-width="1.1" stroke-linecap="round">${rays.join('')}</g>
  <path d="M14.6 25h16.8" stroke="${NAVY}" stroke-width="1.1" stroke-linecap="round"/>
  ${lettering('Sunrise Diagnostics', 37, 20, 8, NAVY, { bold: true })}
  ${lettering('Clinical pathology laboratory', 37.3, 25.5, 3.3, '#4d5a78')}
  ${lettering('020 0000 0101', 196, 19.5, 3.8, NAVY, { bold: true, anchor: 1 })}
  ${lettering('Open every day, 7 am to 9 pm', 196, 25.5, 3, '#4d5a78', { anchor: 1 })}
  <rect x="14" y="32" width="182" height="0.6" fill="${SUN}"/>
  <rect y="282" width="210" height="15" fill="${NAVY}"/>
  <rect y="281" width="210" height="1" fill="${SUN}"/>
  ${lettering('12 Main Road, Sample Nagar, Pune 411000', 105, 289.5, 3.3, 'white', { anchor: 0.5 })}`;

const stroke = (path) =>
  `<path d="${path}" fill="none" stroke="${NAVY}" stroke-width="1.3" stroke-linecap="round"/>`;

async function save(name, [width, height], pixelsWide, drawing) {
  const size = `width="${pixelsWide}" height="${Math.round((pixelsWide * height) / width)}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toFile(`apps/server/stationery/${name}.jpg`);
}

await save('letterhead', [210, 297], 1654, letterhead);
await save(
  'pathologist-signature',
  [120, 40],
  360,
  stroke(
    'M8 32C14 18 18 4 20 8s-2 20 1 18 9-22 11-17-2 21 4 19 9-9 6-9-3 10 4 9 8-9 5-9-2 10 5 8 5-9 8-7 1 8 9 5M82 30C88 14 92 2 88 6s-6 24 6 20 8-6 18-8M24 36c26-4 56-5 84-4',
  ),
);
await save(
  'allroles-signature',
  [120, 40],
  360,
  stroke(
    'M8 34C16 18 24 2 27 6s0 22 3 26M12 24c14-4 24-6 26-2s-1 8 3 4 6-6 7 0 6-2 9-4M66 6c-2 10-3 18-4 26M56 9c22-8 32 14 6 23 14-2 22-12 24-8s4 4 9-2 3 8 18 0',
  ),
);
