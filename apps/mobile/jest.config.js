const path = require('node:path')

// A device zone other than the island's, inherited by every test worker.
process.env.TZ = 'America/Los_Angeles'

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
]
const LUCIDE_ICON_DIRECTORY = path.join(
  path.dirname(require.resolve('lucide-react-native')),
  'icons',
)

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.{ts,tsx}', `**/*.test.${platform}.{ts,tsx}`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': `${LUCIDE_ICON_DIRECTORY}/$1.js`,
    },
  })),
}
