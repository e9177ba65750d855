// Holds each chosen photo until the server has it. The picker's own copy lies in the cache, which the
// system empties, and a saved address would not do: iOS moves the app's folder at each update.
import { Directory, File, Paths } from 'expo-file-system';

function folder(): Directory {
  return new Directory(Paths.document, 'unsent-photos-v1');
}

/** Returns the photo's address from now on. One that cannot be kept is still sent from where it is. */
export function keepUnsentPhoto(name: string, uri: string): string {
  try {
    folder().create({ idempotent: true });
    const kept = new File(folder(), name);
    new File(uri).moveSync(kept);
    return kept.uri;
  } catch {
    return uri;
  }
}

export async function unsentPhotos(): Promise<{ name: string; uri: string }[]> {
  return folder().exists ? folder().list() : [];
}

export async function forgetUnsentPhoto(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export async function forgetUnsentPhotos(): Promise<void> {
  if (folder().exists) folder().delete();
}
