// Holds each chosen photo until the server has it, since a blob's address ends with its page.
import { clear, createStore, del, entries, set } from 'idb-keyval';

const shelf = createStore('breakfast.unsent-photos.v1', 'photos');

// A photo must be on the shelf before it can be taken off.
let shelving: Promise<unknown> = Promise.resolve();

export function keepUnsentPhoto(name: string, uri: string): string {
  shelving = shelving
    .then(async () => set(name, await (await fetch(uri)).blob(), shelf))
    .catch(() => undefined);
  return uri;
}

export async function unsentPhotos(): Promise<{ name: string; uri: string }[]> {
  const photos = await entries<string, Blob>(shelf);
  return photos.map(([name, blob]) => ({ name, uri: URL.createObjectURL(blob) }));
}

export function forgetUnsentPhoto(name: string): Promise<void> {
  return shelving.then(() => del(name, shelf));
}

export function forgetUnsentPhotos(): Promise<void> {
  return shelving.then(() => clear(shelf));
}
