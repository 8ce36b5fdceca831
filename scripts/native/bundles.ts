import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { APP_DIRECTORY, runExpo } from './expo'

const PLATFORMS = ['ios', 'android'] as const
const MAX_BYTECODE_MEGABYTES = 6.5
const BYTES_PER_MEGABYTE = 1_000_000
// A source map lists each module by its path from the repository root.
const ENTRY_MODULE = '/apps/mobile/index.tsx'
const DEV_MODULE_PREFIX = '/apps/mobile/dev/'

type Platform = (typeof PLATFORMS)[number]

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>
}

interface Bundle {
  platform: Platform
  megabytes: number
  modulePaths: string[]
}

/** Compiles the production entry to Hermes bytecode for each platform. */
export function exportBundles(outputDirectory: string): Bundle[] {
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory], APP_DIRECTORY)

  const metadataPath = path.join(outputDirectory, 'metadata.json')
  const metadata: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'))
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle)
    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
    return {
      platform,
      megabytes: statSync(bundlePath).size / BYTES_PER_MEGABYTE,
      modulePaths: sourceMap.sources,
    }
  })
}

export function listBundleErrors({ megabytes, modulePaths }: Bundle): string[] {
  const errors = modulePaths
    .filter((modulePath) => modulePath.startsWith(DEV_MODULE_PREFIX))
    .map((modulePath) => `the bundle contains ${modulePath}`)
  // If the format of the paths changed, the filter above would match nothing.
  if (!modulePaths.includes(ENTRY_MODULE)) errors.push(`the source map lacks ${ENTRY_MODULE}`)
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    errors.push(`the bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`)
  }
  return errors
}
