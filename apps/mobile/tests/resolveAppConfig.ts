import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://tidings.example',
  FIREBASE_DIRECTORY: 'tests/firebase',
}

export const DEVELOPMENT_ENVIRONMENT = { NODE_ENV: 'development', FIREBASE_DIRECTORY: 'missing' }

/** Returns the app config, and the contents of the native files after all config plugins. */
export function resolveAppConfig(environment) {
  const config = runCli('expo/bin/cli', ['config', '--type', 'introspect'], environment)
  return { config, nativeFiles: config._internal.modResults }
}

/** Returns the names of the Xcode build phases that `packageName` adds. */
export function listBuildPhases(packageName, environment) {
  const cliArguments = ['react-native-config', '--platform', 'ios']
  const { dependencies } = runCli('expo/bin/autolinking', cliArguments, environment)
  return dependencies[packageName].platforms.ios.scriptPhases.map((phase) => phase.name)
}

function runCli(moduleName, cliArguments, environment) {
  const output = execFileSync('node', [require.resolve(moduleName), ...cliArguments, '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
  })
  return JSON.parse(output)
}
