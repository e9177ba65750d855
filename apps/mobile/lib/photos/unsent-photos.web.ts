// Holds each chosen photo until the server has it, since a blob's address ends with its page.
import { clear, createStore, del, entries, set } from 'idb-keyval';

const store = createStore('breakfast.unsent-photos.v1', 'photos');

// A photo must be stored before it can be forgotten.
let storing: Promise<unknown> = Promise.resolve();

export function keepUnsentPhoto(name: string, uri: string): string {
  storing = storing
    .then(async () => set(name, await (await fetch(uri)).blob(), store))
    .catch(() => undefined);
  return uri;
}

export async function unsentPhotos(): Promise<{ name: string; uri: string }[]> {
  const photos = await entries<string, Blob>(store);
  return photos.map(([name, blob]) => ({ name, uri: URL.createObjectURL(blob) }));
}

export function forgetUnsentPhoto(name: string): Promise<void> {
  return storing.then(() => del(name, store));
}

export function forgetUnsentPhotos(): Promise<void> {
  return storing.then(() => clear(store));
}
