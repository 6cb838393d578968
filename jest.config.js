const esmPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@sentry',
  'lucide-react-native',
  'uuid',
  'p-limit',
  'yocto-queue',
]

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@domain/(.*)$': '<rootDir>/domain/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    // WatermelonDB's Node driver, which runs the same SQL on better-sqlite3.
    '^\\./makeDispatcher$': '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
  },
  // A file's first test also transforms every route, which is slow with a cold cache.
  testTimeout: 240_000,
}
