import { cpSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'

import { APP_DIRECTORY, ROOT_DIRECTORY, runExpo } from './expo'

const EXCLUDED_DIRECTORIES = ['android', 'ios', 'dev']

/** Generates the Xcode and Gradle projects in a copy of the app. Requires no native SDK. */
export function prebuildAppCopy(copyDirectory: string): void {
  const projectDirectory = path.join(copyDirectory, 'mobile')
  cpSync(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !EXCLUDED_DIRECTORIES.includes(path.relative(APP_DIRECTORY, source)),
  })
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(copyDirectory, 'node_modules'))
  runExpo(['prebuild', '--no-install', '--platform', 'all'], projectDirectory)

  // Firebase's config plugin only warns if it cannot insert this call.
  const appDelegatePath = path.join(projectDirectory, 'ios/Tidings/AppDelegate.swift')
  if (!readFileSync(appDelegatePath, 'utf8').includes('FirebaseApp.configure()')) {
    throw new Error('The generated AppDelegate.swift does not call FirebaseApp.configure()')
  }
}
