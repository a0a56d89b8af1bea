import { readFile, rm } from 'node:fs/promises'
import { build } from 'esbuild'

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'))

// Tree shaking removes most of each of these, which saves heap memory and start-up time.
const BUNDLED_LIBRARIES = ['drizzle-orm', 'jose', 'libphonenumber-js', 'openid-client', 'zod', 'zod-openapi']

await rm('dist', { recursive: true, force: true })
await build({
  entryPoints: ['src/index.ts', 'src/server-thread.ts', 'src/import-worker.ts', 'src/render-worker.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Node 20 creates new hidden classes at each `{ ...row, addedField }`, which takes longer than the lowered form and
  // fills the old generation.
  supported: { 'object-rest-spread': false },
  // The shared packages export TypeScript source, so they are bundled.
  external: Object.keys(dependencies).filter(
    (name) => !name.startsWith('@rentlark/') && !BUNDLED_LIBRARIES.includes(name),
  ),
})
