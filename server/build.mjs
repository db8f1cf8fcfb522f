import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
// @giebel/core is bundled, so dist/ needs only the dependencies in this package.json.
await build({
  entryPoints: ['src/main.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies),
});
await cp('drizzle', 'dist/drizzle', { recursive: true });
