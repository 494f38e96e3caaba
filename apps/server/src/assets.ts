import { fileURLToPath } from 'node:url';

/** A folder beside src/ in a checkout, and beside bin/ in the built package. */
export const assetPath = (name: string): string =>
  fileURLToPath(new URL(`../${name}`, import.meta.url));
