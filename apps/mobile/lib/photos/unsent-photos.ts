// Holds each chosen photo until the server has it. The picker's own copy lies in the cache, which the
// system empties, and a saved address would not do: iOS moves the app's folder at each update.
import { Directory, File, Paths } from 'expo-file-system';

function shelf(): Directory {
  return new Directory(Paths.document, 'unsent-photos-v1');
}

/** Returns the photo's address from now on. One that cannot be shelved is still sent from where it is. */
export function keepUnsentPhoto(name: string, uri: string): string {
  try {
    shelf().create({ idempotent: true });
    const shelved = new File(shelf(), name);
    new File(uri).move(shelved);
    return shelved.uri;
  } catch {
    return uri;
  }
}

export async function unsentPhotos(): Promise<{ name: string; uri: string }[]> {
  return shelf().exists ? shelf().list() : [];
}

export async function forgetUnsentPhoto(name: string): Promise<void> {
  const file = new File(shelf(), name);
  if (file.exists) file.delete();
}

export async function forgetUnsentPhotos(): Promise<void> {
  if (shelf().exists) shelf().delete();
}
