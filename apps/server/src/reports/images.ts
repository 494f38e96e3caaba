import { LIMITS } from '@pathlab/contract';
import type { Tx } from '../db/database';
import { only } from '../db/queries';
import { files } from '../db/schema';
import { refusalError } from '../http/context';

const SIZES = {
  // A4 at 200 dots an inch. A banner, or a page of another shape, sits at the top of it.
  letterhead: { width: 1654, height: 2339, fit: 'contain', position: 'top', background: 'white' },
  signature: { width: 600, height: 200, fit: 'inside', withoutEnlargement: true },
} as const;

type ImageKind = keyof typeof SIZES;

const PNG_AND_JPEG_STARTS = ['89504e47', 'ffd8ff'];

const refusal = (code: string, message: string): Error =>
  refusalError({ code, message, field: 'file' });

function unreadable(): never {
  throw refusal('image_damaged', 'This image is damaged or incomplete. Export it again.');
}

async function toJpeg(upload: Uint8Array, kind: ImageKind): Promise<Uint8Array> {
  // Checked first, so that no other format's decoder ever sees an upload.
  const start = Buffer.from(upload.subarray(0, 4)).toString('hex');
  if (!PNG_AND_JPEG_STARTS.some((magic) => start.startsWith(magic))) {
    throw refusal('image_type', `The ${kind} must be a PNG or JPEG image.`);
  }
  // Imported here because it is large and seldom needed.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(upload, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > LIMITS.imageMegapixels * 1e6) {
    throw refusal(
      'image_too_large',
      `This image is ${width} × ${height} pixels. Use at most ${LIMITS.imageMegapixels} megapixels.`,
    );
  }
  return image
    .flatten({ background: 'white' })
    .resize(SIZES[kind])
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(unreadable);
}

/**
 * Stores an uploaded PNG or JPEG, and gives its id in `files`. It is converted here, once, because
 * a PDF embeds a JPEG as it is but must decode a transparent PNG every time.
 */
export async function storeImage(tx: Tx, upload: Uint8Array, kind: ImageKind): Promise<string> {
  const bytes = await toJpeg(upload, kind);
  return only(await tx.insert(files).values({ bytes }).returning({ id: files.id })).id;
}
