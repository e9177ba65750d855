import type { Metafile } from 'esbuild';
import { BASE } from './folders';

export function urlOf(file: string): string {
  return file.replace(/^dist/, BASE);
}

/** These files and all that loads with them. What they fetch on demand is left out. */
export function withImports({ outputs }: Metafile, files: string[]): string[] {
  const found = new Set(files);
  for (const file of found) {
    for (const { path, kind } of outputs[file]?.imports ?? []) {
      if (kind !== 'dynamic-import' && path in outputs) found.add(path);
    }
  }
  return [...found];
}

const FETCH_WHOLE = 'u=>fetch(u).then(r=>r.ok?r.blob():Promise.reject(Error(u)))';

/**
 * SystemJS never repeats an import that failed, so a map that was opened offline would stay away
 * until a reload. Each import therefore waits until all its files are in the cache, fetched side by side.
 */
export function fetchBeforeImports(metafile: Metafile, file: string, code: string): string {
  const loaded = new Set(withImports(metafile, [file]));
  return (metafile.outputs[file]?.imports ?? [])
    .filter(({ kind }) => kind === 'dynamic-import')
    .reduce((changed, { path }) => {
      const scripts = withImports(metafile, [path]).filter((each) => each.endsWith('.js'));
      const urls = JSON.stringify(scripts.filter((each) => !loaded.has(each)).map(urlOf));
      return changed.replaceAll(
        `import("${urlOf(path)}")`,
        `Promise.all(${urls}.map(${FETCH_WHOLE})).then(()=>import('${urlOf(path)}'))`,
      );
    }, code);
}
