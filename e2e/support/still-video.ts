import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];

/** Writes a video of one picture, which Chromium plays as its camera. */
export async function writeStillVideo(file: string, picture: Buffer) {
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
