import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { Plugin } from 'esbuild';
import postcss from 'postcss';
import subsetFont from 'subset-font';
import tailwindcss from 'tailwindcss';
import { PROJECT } from './folders';

export const tailwind: Plugin = {
  name: 'tailwind',
  setup(build) {
    build.onLoad({ filter: /global\.css$/ }, async ({ path }) => {
      const styles = postcss(tailwindcss(join(PROJECT, 'tailwind.config.ts')));
      const { css } = await styles.process(await readFile(path), { from: path });
      return { contents: css, loader: 'css' };
    });
  },
};

/** A library's styles come with its script. esbuild would add them to the first download. */
export const libraryStyles: Plugin = {
  name: 'library-styles',
  setup(build) {
    build.onLoad({ filter: /node_modules.*\.css$/ }, async ({ path }) => ({
      contents: `document.head.appendChild(document.createElement('style')).textContent = ${JSON.stringify(await readFile(path, 'utf8'))}`,
    }));
  },
};

/** Latin with its European accents, punctuation, the euro and the minus. */
const LETTERS = (
  [
    [0x20, 0x17f],
    [0x218, 0x21b],
    [0x2010, 0x203a],
    [0x20ac, 0x20ac],
    [0x2212, 0x2212],
  ] as const
).flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, step) => first + step));

/** The icons whose names stand in quotes anywhere in the app. */
async function usedIcons(): Promise<number[]> {
  const folders = ['app', 'components', 'stores', 'lib'].map((folder) => join(PROJECT, folder));
  const entries = await Promise.all(
    folders.map((folder) => readdir(folder, { recursive: true, withFileTypes: true })),
  );
  const files = entries.flat().filter((entry) => entry.isFile());
  const sources = await Promise.all(
    files.map(({ parentPath, name }) => readFile(join(parentPath, name), 'utf8')),
  );
  const words = new Set(sources.join('').match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  return Object.entries(icons).flatMap(([name, character]) => (words.has(name) ? character : []));
}

const SMALLEST_FONT = { targetFormat: 'woff2', keepFeatures: ['kern'], noHinting: true } as const;

/** Any other letter is drawn in the system's font. */
export const subsetFonts: Plugin = {
  name: 'subset-fonts',
  setup(build) {
    build.onResolve({ filter: /\.ttf$/ }, ({ path, importer }) => ({
      path: createRequire(importer).resolve(path).replace(/ttf$/, 'woff2'),
    }));
    build.onLoad({ filter: /\.woff2$/ }, async ({ path }) => {
      const whole = await readFile(path.replace(/woff2$/, 'ttf'));
      const kept = path.endsWith('Feather.woff2') ? await usedIcons() : LETTERS;
      const contents = await subsetFont(whole, String.fromCodePoint(...kept), SMALLEST_FONT);
      return { contents, loader: 'file' };
    });
  },
};

/** Reanimated learns from its Babel plugin which values an animation depends on. */
export const worklets: Plugin = {
  name: 'worklets',
  setup(build) {
    const filter = /node_modules[\\/]react-native-(reanimated|gesture-handler).*\.js$/;
    build.onLoad({ filter }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      if (!/worklet['"]|useAnimated|useDerivedValue/.test(source)) return;
      const result = await transformAsync(source, {
        filename: path,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { contents: result?.code ?? source, loader: 'jsx' };
    });
  },
};
