import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { FONT_FILES } from '@/lib/font-files';
import { svgOf, type Drawing } from './drawing';

const A4_POINTS = { width: 595, height: 842 };

/** The web view that makes the PDF reads no file of the app's, so the page carries its fonts. */
async function fontFace(font: string): Promise<string> {
  const { localUri } = await Asset.fromModule(
    FONT_FILES[font as keyof typeof FONT_FILES],
  ).downloadAsync();
  const data = await new File(localUri ?? '').base64();
  return `@font-face{font-family:${font};src:url(data:font/ttf;base64,${data})}`;
}

async function pdfOf(drawing: Drawing, name: string): Promise<string> {
  const fonts = new Set(drawing.shapes.flatMap((shape) => ('font' in shape ? shape.font : [])));
  // The system's own font is better than no poster.
  const faces = await Promise.all([...fonts].map((font) => fontFace(font).catch(() => '')));
  const style = `${faces.join('')}@page{margin:0}body{margin:0}`;
  const html = `<!doctype html><meta charset="utf-8"><style>${style}</style>${svgOf(drawing)}`;
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
}

/** Opens the system's print dialog. `name` is for the file, without its ending. */
export async function printDrawing(drawing: Drawing, name: string): Promise<void> {
  await printAsync({ uri: await pdfOf(drawing, name) }).catch((error: { code?: string }) => {
    // iOS reports a closed dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function shareDrawing(drawing: Drawing, name: string): Promise<void> {
  await shareAsync(await pdfOf(drawing, name), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}
