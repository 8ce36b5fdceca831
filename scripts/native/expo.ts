import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const ROOT_DIRECTORY = path.join(__dirname, '../..')
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile')

const RELEASE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://tidings.example',
  FIREBASE_DIRECTORY: path.join(APP_DIRECTORY, 'tests/firebase'),
}

/** Runs Expo's CLI with placeholder release settings. Throws if it fails. */
export function runExpo(cliArguments: string[], projectDirectory: string): void {
  execFileSync('expo', cliArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...RELEASE_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}
