import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Pdf } from './pdf';

const copiesFolder = (): Directory => new Directory(Paths.cache, 'pdfs');

function remove(folder: Directory): void {
  try {
    if (folder.exists) folder.delete();
  } catch {
    // The next start or sign-out tries again, and a stuck file must not stop the app.
  }
}

/** The cache is encrypted, but the viewer and other apps can read only a plain file. */
export function writePlainCopy({ bytes, fileName }: Pdf): { uri: string; remove: () => void } {
  const folder = new Directory(copiesFolder(), randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, fileName);
  file.write(bytes);
  return { uri: file.uri, remove: () => remove(folder) };
}

export const wipePlainCopies = (): void => remove(copiesFolder());
