import { existsSync } from 'node:fs'
import path from 'node:path'

import * as z from 'zod'

const ORIGIN_PATTERN = /^https?:\/\/[^/?#\s]+\/?$/

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  EXPO_PUBLIC_API_URL: z
    .string()
    .regex(ORIGIN_PATTERN, 'Expected an http(s) URL without a path')
    .optional(),
  APPLICATION_ID: z.string().default('app.tidings.mobile'),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  FIREBASE_DIRECTORY: z.string().default('.'),
})

export interface BuildSettings {
  applicationId: string
  buildNumber: number
  /** The host whose share pages open in the app. Null unless the API uses HTTPS. */
  linkHost: string | null
  /** Null unless both files exist. */
  firebaseFiles: { ios: string; android: string } | null
}

/** Throws if a setting is invalid, or if a release build lacks a required one. */
export function readBuildSettings(
  environment: Record<string, string | undefined>,
  projectRoot: string,
): BuildSettings {
  const { data: values, error } = environmentSchema.safeParse(environment)
  if (error) throw new Error(`Invalid build settings:\n${z.prettifyError(error)}`)

  const apiUrl = values.EXPO_PUBLIC_API_URL
  const linkHost = apiUrl?.startsWith('https:') ? new URL(apiUrl).hostname : null
  const firebaseFiles = {
    ios: path.resolve(projectRoot, values.FIREBASE_DIRECTORY, 'GoogleService-Info.plist'),
    android: path.resolve(projectRoot, values.FIREBASE_DIRECTORY, 'google-services.json'),
  }
  const missingFiles = Object.values(firebaseFiles).filter((file) => !existsSync(file))

  // Expo sets NODE_ENV=production whenever it bundles a release, also from Xcode and Gradle.
  if (values.NODE_ENV === 'production') assertReleaseSettings(linkHost, missingFiles)

  return {
    applicationId: values.APPLICATION_ID,
    buildNumber: values.BUILD_NUMBER,
    linkHost,
    firebaseFiles: missingFiles.length === 0 ? firebaseFiles : null,
  }
}

function assertReleaseSettings(linkHost: string | null, missingFiles: string[]): void {
  const requirements = missingFiles.map((file) => `the Firebase file ${file}`)
  if (!linkHost) requirements.unshift("EXPO_PUBLIC_API_URL, set to the server's https:// address")
  if (requirements.length === 0) return

  const list = requirements.map((requirement) => `- ${requirement}`).join('\n')
  throw new Error(`A release build requires:\n${list}\nSee docs/release.md.`)
}
