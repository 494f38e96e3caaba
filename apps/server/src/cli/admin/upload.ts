import { LIMITS } from '@pathlab/contract';
import { readFile, stat } from 'node:fs/promises';

// Base64 makes four characters of every three bytes, and the request holds a little more.
const MAX_FILE_MB = Math.floor(((LIMITS.uploadBytes - 1024) * 3) / 4 / 2 ** 20);

export async function readUpload(path: string): Promise<string> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats || stats.isDirectory()) throw new Error(`There is no file at ${path}.`);
  if (stats.size > MAX_FILE_MB * 2 ** 20) {
    throw new Error(`${path} is larger than ${MAX_FILE_MB} MB, the most that can be sent.`);
  }
  return readFile(path, 'base64');
}

/** The image to set, or null with --remove. */
export async function readImage(path?: string, remove?: boolean): Promise<string | null> {
  if (!path === !remove) throw new Error('Give either an image file or --remove.');
  return path ? readUpload(path) : null;
}
