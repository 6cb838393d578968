import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const DEVELOPMENT_SOURCE =
  /^(\.\.\/|\/)*(dev|e2e|test|server|benchmarks|simulation)\/|node_modules\/(sql\.js|idb-keyval)\/|\.test\.tsx?$/
const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE']
const EXPECTED_IOS_USAGE_KEYS = ['Camera', 'LocalNetwork', 'PhotoLibrary', 'PhotoLibraryAdd']

function checkBundle(exportDirectory: string, platform: string): void {
  const directory = join(exportDirectory, '_expo/static/js', platform)
  const sources: string[] = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources)
  assert(
    sources.some((source) => source.endsWith('src/platform/native/index.ts')),
    `The ${platform} source map does not list the native adapters`,
  )
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  )
  console.log(`${platform}: ${sources.length} modules, none from development code`)
}

function listMatches(path: string, pattern: RegExp): string[] {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1] ?? '').sort()
}

for (const platform of ['ios', 'android']) checkBundle(process.argv[2] ?? 'dist', platform)
assert.deepEqual(
  listMatches(
    'android/app/src/main/AndroidManifest.xml',
    /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g,
  ),
  EXPECTED_ANDROID_PERMISSIONS,
)
assert.deepEqual(
  listMatches('ios/Lintel/Info.plist', /<key>NS(\w+)UsageDescription</g),
  EXPECTED_IOS_USAGE_KEYS,
)
