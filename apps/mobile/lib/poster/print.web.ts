import { COLORS } from '@/lib/theme';
import { svgOf, type Drawing } from './drawing';

const SHEET_ID = 'printed-sheet';
const PIXELS_PER_POINT = 300 / 72;

// Phones print the whole page whatever a frame asks for, so the sheet is the page while it prints.
const STYLE = `#${SHEET_ID}{display:none}
@page{size:A4;margin:0}
@media print{
html,body{height:auto!important;overflow:visible!important;background:none!important}
body>*{display:none!important}
body>#${SHEET_ID}{display:block!important}}`;

export async function printDrawing(drawing: Drawing, name: string): Promise<void> {
  document.getElementById(SHEET_ID)?.remove();
  const sheet = Object.assign(document.createElement('div'), {
    id: SHEET_ID,
    innerHTML: `<style>${STYLE}</style>${svgOf(drawing)}`,
  });
  document.body.append(sheet);
  // A phone fires `afterprint` before it has drawn the page, so the sheet stays until the next touch.
  document.addEventListener('pointerdown', () => sheet.remove(), { once: true });
  const { title } = document;
  document.title = name;
  window.print();
  document.title = title;
}

function pngOf({ width, height, shapes, copies }: Drawing): Promise<Blob | null> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(width * PIXELS_PER_POINT),
    height: Math.round(height * PIXELS_PER_POINT),
  });
  const pen = canvas.getContext('2d');
  if (!pen) return Promise.resolve(null);
  pen.fillStyle = COLORS.white;
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.textAlign = 'center';
  for (const { x, y, scale } of copies) {
    const zoom = scale * PIXELS_PER_POINT;
    pen.setTransform(zoom, 0, 0, zoom, x * PIXELS_PER_POINT, y * PIXELS_PER_POINT);
    for (const shape of shapes) {
      pen.fillStyle = shape.fill;
      if ('path' in shape) pen.fill(new Path2D(shape.path));
      else {
        pen.font = `${shape.size}px ${shape.font}, sans-serif`;
        pen.fillText(shape.text, shape.x, shape.y);
      }
    }
  }
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/png'));
}

/** A browser makes a PDF only in its print dialog, so it shares a picture, or else downloads it. */
export async function shareDrawing(drawing: Drawing, name: string): Promise<void> {
  const png = await pngOf(drawing);
  if (!png) throw new Error('The browser could not draw the picture.');
  const file = new File([png], `${name}.png`, { type: png.type });
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return;
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(file),
      download: file.name,
    }).click();
  }
}
