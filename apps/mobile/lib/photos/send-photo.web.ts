import { COLORS } from '@/lib/theme';
import { UnreadablePhoto } from './photo-errors';
import { JPEG_QUALITY, shrunkSize } from './photo-size';

// expo-image-manipulator resamples in JavaScript on the web, which freezes the page for seconds.
async function shrink(uri: string): Promise<Blob | null> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), shrunkSize(image));
  const pen = canvas.getContext('2d');
  if (!pen) return null;
  pen.fillStyle = COLORS.white;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
}

export async function sendPhoto<Answer>(
  uri: string,
  send: (body: FormData) => Promise<Answer>,
): Promise<Answer> {
  const jpeg = await shrink(uri).catch(() => null);
  if (!jpeg) throw new UnreadablePhoto();
  const body = new FormData();
  body.append('photo', jpeg, 'photo.jpg');
  return send(body);
}
