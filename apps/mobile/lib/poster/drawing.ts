/** A picture in points, from which the preview, the print and the shared file are all made. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
  /** Each place where the shapes are drawn. */
  copies: { x: number; y: number; scale: number }[];
}

/** A filled SVG path, or one line of text, centred on `x` with its baseline at `y`. */
export type Shape =
  | { path: string; fill: string }
  | { text: string; x: number; y: number; size: number; font: string; fill: string };

function escaped(text: string): string {
  return text.replace(/[<>&"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

function shapeMarkup(shape: Shape): string {
  if ('path' in shape) return `<path d="${shape.path}" fill="${shape.fill}"/>`;
  const { text, x, y, size, font, fill } = shape;
  return `<text x="${x}" y="${y}" font-size="${size}" font-family="${font}, sans-serif" fill="${fill}" text-anchor="middle">${escaped(text)}</text>`;
}

export function svgOf({ width, height, shapes, copies }: Drawing): string {
  const markup = shapes.map(shapeMarkup).join('');
  const groups = copies.map(
    ({ x, y, scale }) => `<g transform="translate(${x} ${y}) scale(${scale})">${markup}</g>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" style="display:block;width:100%">${groups.join('')}</svg>`;
}
