import type { Config } from 'tailwindcss';
import defaults from 'tailwindcss/defaultTheme';
import { COLUMN_WIDTH, FONTS, RADII, ROLE_COLORS, TEXT_SIZES, TONES } from './lib/theme';

function mapValues<From, To>(
  table: Record<string, From>,
  convert: (value: From) => To,
): Record<string, To> {
  return Object.fromEntries(Object.entries(table).map(([name, value]) => [name, convert(value)]));
}

const rem = (pixels: number): string => `${pixels / 16}rem`;

// Text is in rem and space in px, so that a larger text setting leaves room for the text.
export default {
  content: { relative: true, files: ['./{app,components}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Tailwind's reset gives an empty field gray 400, and its own is too faint to read.
    colors: { ...ROLE_COLORS, transparent: 'transparent', gray: { 400: TONES.muted } },
    spacing: mapValues(defaults.spacing as Record<string, string>, (size) =>
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ),
    borderRadius: { none: '0px', full: '9999px', ...mapValues(RADII, (radius) => `${radius}px`) },
    fontSize: mapValues(TEXT_SIZES, ([size, line]): [string, string] => [rem(size), rem(line)]),
    extend: {
      fontFamily: mapValues(FONTS, (family) => [family]),
      keyframes: {
        rise: { from: { transform: 'translateY(80px)' } },
        pop: { from: { transform: 'scale(0.88)' } },
      },
      animation: { rise: 'rise 160ms ease-out', pop: 'pop 300ms cubic-bezier(0.3, 2, 0.6, 1)' },
      maxWidth: { column: `${COLUMN_WIDTH}px` },
    },
  },
} satisfies Config;
