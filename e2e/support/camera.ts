import QRCode from 'qrcode';
import { writeStillVideo } from './still-video';

/** Writes what the camera sees: a picture, or a text as QR code. */
export async function writeCameraVideo(file: string, subject: Buffer | string) {
  const picture =
    typeof subject === 'string' ? await QRCode.toBuffer(subject, { margin: 12 }) : subject;
  await writeStillVideo(file, picture);
}
