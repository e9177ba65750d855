// npm runs this after `npm install` in a clone, which should build nothing. It also runs it, and no
// other script, when another project installs this one from git. Then that project is npm's prefix.
import { realpathSync } from 'node:fs';

if (realpathSync(process.env.npm_config_local_prefix ?? '.') !== realpathSync('.')) {
  const { register } = await import('tsx/esm/api');
  register();
  await import(new URL('build-package.ts', import.meta.url).href);
}
