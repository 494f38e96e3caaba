import { fileURLToPath } from 'node:url';

/** A folder beside src/ in a checkout, and beside bin/ in the built package. */
export const assetPath = (name: string): string =>
  fileURLToPath(new URL(`../${name}`, import.meta.url));

/** True in a checkout, where what the build would copy is still in node_modules. */
export const runsFromSource = import.meta.url.endsWith('.ts');
