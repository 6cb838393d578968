import { rm } from 'node:fs/promises'
import { build } from 'esbuild'

await rm('dist', { recursive: true, force: true })
await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/resetEpoch.ts', 'src/extraction/worker.ts'],
  outdir: 'dist',
  bundle: true,
  // Keeps a dynamic import lazy, which a single bundle would hoist.
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
})
