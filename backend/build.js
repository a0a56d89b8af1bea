import { readFile, rm } from 'node:fs/promises'
import { build } from 'esbuild'

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'))

await rm('dist', { recursive: true, force: true })
await build({
  entryPoints: ['src/index.ts', 'src/import-worker.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The shared packages export TypeScript source, so they are bundled.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@rentlark/')),
})
