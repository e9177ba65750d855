import { writeFileSync } from 'node:fs';
import QRCode from 'qrcode';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];

/** Writes a still video, which Chromium plays as its camera: of a picture, or of a text as QR code. */
export async function writeCameraVideo(file: string, subject: Buffer | string) {
  const picture =
    typeof subject === 'string' ? await QRCode.toBuffer(subject, { margin: 12 }) : subject;
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'grey' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(
    file,
    Buffer.concat([Buffer.from(header), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]),
  );
}
