import { create as createQr } from 'qrcode';
import { COLORS, FONTS, ROLE_COLORS, TONES } from '@/lib/theme';
import type { Drawing, Shape } from './drawing';
import { fitText, LINE_HEIGHT } from './fit-text';

export const POSTER_FORMATS = ['a4', 'cards'] as const;
export type PosterFormat = (typeof POSTER_FORMATS)[number];

/** In the poster's own language, which need not be the app's. */
export interface PosterContent {
  kicker: string;
  name: string;
  earning: string;
  /** What it costs and what it is. */
  reward: { cost: string; title: string } | null;
  call: string;
  link: string;
  footer: string;
}

// A4 less a hair of its height, so that no printer's rounding starts a second page.
const [WIDTH, HEIGHT] = [595, 838];
const MARGIN = 34;
const TEXT_WIDTH = WIDTH - 2 * MARGIN - 48;
const QR_MARGIN_MODULES = 4;

function box(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

function band(top: number, height: number, fill: string): Shape {
  return { path: box(MARGIN, top, WIDTH - 2 * MARGIN, height, 26), fill };
}

function lines(
  text: string,
  top: number,
  height: number,
  look: { size: number; font: string; fill: string },
): Shape[] {
  const { lines: fitted, size } = fitText(text, { width: TEXT_WIDTH, height }, look.size);
  const first = top + (height - fitted.length * size * LINE_HEIGHT) / 2 + size * 0.95;
  return fitted.map((line, at) => ({
    ...look,
    text: line,
    size,
    x: WIDTH / 2,
    y: first + at * size * LINE_HEIGHT,
  }));
}

/** `side` includes the white margin that the standard asks for. */
function qrCode(link: string, top: number, side: number): Shape {
  const { modules } = createQr(link, { errorCorrectionLevel: 'Q' });
  const unit = side / (modules.size + 2 * QR_MARGIN_MODULES);
  const at = (start: number, module: number): string =>
    (start + (module + QR_MARGIN_MODULES) * unit).toFixed(2);
  const left = (WIDTH - side) / 2;
  const squares = Array.from(modules.data, (isDark, index) => {
    const [row, column] = [Math.floor(index / modules.size), index % modules.size];
    const x = at(left, column);
    return isDark ? `M${x} ${at(top, row)}H${at(left, column + 1)}V${at(top, row + 1)}H${x}z` : '';
  });
  return { path: squares.join(''), fill: TONES.ink };
}

/** Dashes along the right and lower edge. Those at the sheet's own edge fall outside it. */
function cutLines(): Shape {
  const dashes = (length: number, dash: (start: number) => string): string[] =>
    Array.from({ length: Math.floor(length / 24) }, (_, at) => dash(at * 24 + 6));
  const path = [
    ...dashes(HEIGHT, (y) => `M${WIDTH} ${y}h1.5v12h-1.5z`),
    ...dashes(WIDTH, (x) => `M${x} ${HEIGHT}h12v1.5h-12z`),
  ].join('');
  return { path, fill: ROLE_COLORS['outline-soft'] };
}

function shapesOf({ kicker, name, earning, reward, call, link, footer }: PosterContent): Shape[] {
  const { heading, strong, regular } = FONTS;
  const qrTop = reward ? 426 : 318;
  return [
    band(MARGIN, 180, ROLE_COLORS.action),
    ...lines(kicker, 52, 28, { size: 20, font: strong, fill: TONES.glow }),
    ...lines(name, 84, 116, { size: 56, font: heading, fill: COLORS.white }),
    ...lines(earning, 226, 88, { size: 32, font: heading, fill: TONES.ink }),
    ...(reward
      ? [
          band(322, 100, ROLE_COLORS['points-chosen']),
          ...lines(reward.cost, 332, 26, { size: 20, font: strong, fill: TONES.points }),
          ...lines(reward.title, 358, 56, { size: 32, font: heading, fill: TONES.ink }),
        ]
      : []),
    qrCode(link, qrTop, 738 - qrTop),
    ...lines(call, 736, 34, { size: 23, font: strong, fill: TONES.action }),
    ...lines(footer, 772, 24, { size: 16, font: regular, fill: TONES.muted }),
  ];
}

/** One A4 page: the poster, or four A6 cards of it to cut apart. */
export function drawPoster(content: PosterContent, format: PosterFormat): Drawing {
  const page = { width: WIDTH, height: HEIGHT };
  if (format === 'a4')
    return { ...page, shapes: shapesOf(content), copies: [{ x: 0, y: 0, scale: 1 }] };
  const copies = [0, HEIGHT / 2].flatMap((y) => [0, WIDTH / 2].map((x) => ({ x, y, scale: 0.5 })));
  return { ...page, shapes: [...shapesOf(content), cutLines()], copies };
}
