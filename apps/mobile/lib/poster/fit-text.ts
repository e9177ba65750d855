// A phone cannot measure text before it draws it, so widths are estimates in ems, on the wide side.
const WIDTHS: [RegExp, number][] = [
  [/^[ iljI.,:;!'’|]/, 0.32],
  [/^[ftr()-]/, 0.46],
  [/^[mwMW@%æœÆŒ—…]/, 1.08],
  [/^[\p{Lu}&]/u, 0.82],
  [/^[\u0020-\u052f]/, 0.66],
];
const WIDEST = 1.25;

function emsOf(text: string): number {
  return [...text].reduce(
    (sum, sign) => sum + (WIDTHS.find(([signs]) => signs.test(sign))?.[1] ?? WIDEST),
    0,
  );
}

/** Joins pieces into lines. One that is too long for any line stands alone. */
function joined(pieces: string[], glue: string, mostEms: number): string[] {
  const lines: string[] = [];
  for (const piece of pieces) {
    const longer = lines.length > 0 && `${lines.at(-1)}${glue}${piece}`;
    if (longer && emsOf(longer) <= mostEms) lines[lines.length - 1] = longer;
    else lines.push(piece);
  }
  return lines;
}

/** As few lines as fit, and of like length, so that no word is left alone on the last. */
function balanced(words: string[], mostEms: number): string[] {
  const count = joined(words, ' ', mostEms).length;
  let ems = mostEms;
  while (ems > 1 && count > 1 && joined(words, ' ', ems - 0.5).length === count) ems -= 0.5;
  return joined(words, ' ', ems);
}

export const LINE_HEIGHT = 1.25;

/** Below this share of its size, a long word is broken rather than made smaller. */
const SMALLEST_UNBROKEN = 0.5;

/** The text in lines, at the largest size up to `largest` at which all of it fits the box. */
export function fitText(
  text: string,
  box: { width: number; height: number },
  largest: number,
): { lines: string[]; size: number } {
  const words = text.split(/\s+/).filter(Boolean);
  for (let size = largest; ; size--) {
    const mostEms = box.width / size;
    const mayBreak = size <= largest * SMALLEST_UNBROKEN;
    const lines = balanced(
      mayBreak ? words.flatMap((word) => joined([...word], '', mostEms)) : words,
      mostEms,
    );
    const fits =
      lines.length * size * LINE_HEIGHT <= box.height &&
      lines.every((line) => emsOf(line) <= mostEms);
    if (fits || size <= 1) return { lines, size };
  }
}
