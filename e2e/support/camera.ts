import bwipjs from 'bwip-js/node';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const FRAME = { width: 640, height: 480 };

/** Chromium's flags for a camera that films `file`. It reads the file each time it starts. */
export const cameraFlags = (file: string) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** Writes a one-frame grey video of a printed label, held slightly askew. */
export async function filmLabel(file: string, bcid: string, text: string) {
  const label = await bwipjs.toBuffer({
    bcid,
    text,
    scale: 3,
    padding: 20,
    backgroundcolor: 'FFFFFF',
  });
  const light = await sharp(await sharp(label).rotate(3, { background: '#999' }).toBuffer())
    .resize({ ...FRAME, fit: 'contain', background: '#999' })
    .flatten()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(
    file,
    Buffer.concat([Buffer.from(header), light, Buffer.alloc(light.length / 2, 128)]),
  );
}
