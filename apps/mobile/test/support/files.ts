/** The phone's files, by address. A test gives this module to `jest.mock('expo-file-system')`. */
export const files = new Set<string>();

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1)!;
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
  /** As in the library, the file is there only once the promise has settled. */
  async move(to: File) {
    await new Promise((resolve) => setTimeout(resolve));
    this.moveSync(to);
  }
  async base64() {
    return Buffer.from(this.uri).toString('base64');
  }
  moveSync(to: File) {
    this.delete();
    files.add(to.uri);
    origins.set(to.uri, this.uri);
  }
}

/** Where each moved file came from. */
export const origins = new Map<string, string>();

export class Directory extends Entry {
  exists = true;
  create() {}
  /** In no particular order, as on a phone. */
  list() {
    const inside = [...files].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.reverse().map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };
