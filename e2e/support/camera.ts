import { writeFileSync } from 'node:fs';
import QRCode from 'qrcode';

const [WIDTH, HEIGHT, MODULE] = [640, 480, 10];

/** Writes a video of one QR code, which Chromium plays as its camera. */
export function writeQrVideo(file: string, text: string) {
  const { modules } = QRCode.create(text);
  const moduleAt = (pixel: number, span: number) =>
    Math.floor((pixel - span / 2) / MODULE + modules.size / 2);
  const brightness = Buffer.alloc(WIDTH * HEIGHT).map((_, pixel) => {
    const cell = [
      moduleAt(Math.floor(pixel / WIDTH), HEIGHT),
      moduleAt(pixel % WIDTH, WIDTH),
    ] as const;
    const isDark =
      cell.every((index) => index >= 0 && index < modules.size) && modules.get(...cell);
    return isDark ? 16 : 235;
  });
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(
    file,
    Buffer.concat([Buffer.from(header), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]),
  );
}
