// As much of expo-file-system as the app uses, over `phone.files`.
import { phone } from './phone';

class Entry {
  readonly uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }
}

export const Paths = { cache: { uri: 'file:///cache' } };

export class File extends Entry {
  write(bytes: Uint8Array) {
    phone.files.set(this.uri, bytes);
  }
}

export class Directory extends Entry {
  readonly exists = true;

  create() {}

  delete() {
    for (const uri of phone.files.keys()) {
      if (uri.startsWith(`${this.uri}/`)) phone.files.delete(uri);
    }
  }
}
