import { spawnSync } from 'node:child_process'
import { join } from 'node:path'
import { PREVIEW_DIRECTORY } from './services/paths'

// The end-to-end tests visit every screen and state; with this setting they also photograph them.
const directory = join(PREVIEW_DIRECTORY, 'screenshots')
const { status } = spawnSync('npx', ['playwright', 'test', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIRECTORY: directory },
})
console.log(`Screenshots are in ${directory}`)
process.exitCode = status ?? 1
