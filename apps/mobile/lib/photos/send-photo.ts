import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UnreadablePhoto } from './photo-errors';
import { JPEG_QUALITY, shrunkSize } from './photo-size';

async function shrink(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release: () => void }[] = [context];
  try {
    // The picker may report no size, or the size before the photo was turned upright.
    const upright = await context.renderAsync();
    held.push(upright);
    const small = await context.resize(shrunkSize(upright)).renderAsync();
    held.push(small);
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(saved.uri);
  } catch {
    throw new UnreadablePhoto();
  } finally {
    // Left to the garbage collector, twenty decoded photos would fill the phone's memory.
    held.forEach((bitmap) => bitmap.release());
  }
}

/** Turns any photo that the phone can read, HEIC included, into a small JPEG in an upload's form. */
export async function sendPhoto<Answer>(
  uri: string,
  send: (body: FormData) => Promise<Answer>,
): Promise<Answer> {
  const file = await shrink(uri);
  const body = new FormData();
  // React Native streams a part that is described by its address. The DOM's types know only blobs.
  body.append('photo', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  try {
    return await send(body);
  } finally {
    if (file.exists) file.delete();
  }
}
