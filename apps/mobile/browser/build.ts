// Builds the browser app into dist/. Metro, which builds the phone apps, puts whatever two areas share
// into the first download, and keeps unused exports; that is a third more than a first visit may take.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { fetchBeforeImports, urlOf, withImports } from './chunks';
import { LOADER, toClassicScript, writeLoader } from './classic-scripts';
import { BASE, DIST, PROJECT } from './folders';
import { writeInstallFiles } from './install-files';
import { libraryStyles, subsetFonts, tailwind, worklets } from './plugins';
import { writeServiceWorker } from './service-worker';

const CODE = ['.tsx', '.ts', '.mjs', '.jsx', '.js'];
const TARGET = ['es2022', 'safari16'];

await rm(DIST, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: PROJECT,
  entryPoints: ['index.ts'],
  outdir: join(DIST, 'assets'),
  publicPath: `${BASE}/assets`,
  entryNames: '[name]-[hash]',
  bundle: true,
  splitting: true,
  format: 'esm',
  target: TARGET,
  minify: true,
  metafile: true,
  logLevel: 'error',
  jsx: 'automatic',
  jsxImportSource: 'nativewind',
  // Also for `require`, which would otherwise bring in react-native-web's slower CommonJS build.
  mainFields: ['browser', 'module', 'main'],
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: [...CODE.map((ending) => `.web${ending}`), ...CODE, '.json'],
  loader: { '.js': 'jsx', '.png': 'file', '.wasm': 'file' },
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.NODE_ENV': '"production"',
    'process.env.EXPO_OS': '"web"',
    'process.env': '{}',
  },
  plugins: [tailwind, libraryStyles, subsetFonts, worklets],
});

const outputs = Object.entries(metafile.outputs);
const [entry, { cssBundle = '' }] = outputs.find(
  ([, { entryPoint }]) => entryPoint === 'index.ts',
) as (typeof outputs)[number];
const fonts = outputs.map(([file]) => file).filter((file) => file.endsWith('.woff2'));

for (const [file] of outputs.filter(([name]) => name.endsWith('.js'))) {
  const code = await readFile(join(PROJECT, file), 'utf8');
  const script = await toClassicScript(fetchBeforeImports(metafile, file, code), TARGET);
  await writeFile(join(PROJECT, file), script);
}
await writeLoader();

// Named in the page, the entry's imports and the fonts come with it and not one after the other.
const head = [
  `<link rel="stylesheet" href="${urlOf(cssBundle)}" />`,
  `<script defer src="${urlOf(LOADER)}"></script>`,
  `<script type="systemjs-module" src="${urlOf(entry)}"></script>`,
  ...withImports(metafile, [entry])
    .filter((file) => file.endsWith('.js'))
    .map((file) => `<link rel="preload" as="script" href="${urlOf(file)}" />`),
  ...fonts.map((file) => `<link rel="preload" as="font" crossorigin href="${urlOf(file)}" />`),
];
const page = await readFile(join(PROJECT, 'browser/index.html'), 'utf8');
await writeFile(join(DIST, 'index.html'), page.replace('</head>', `${head.join('\n')}</head>`));
await writeInstallFiles();
await writeServiceWorker(metafile);
