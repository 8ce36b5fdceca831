import { mkdir, readdir } from 'node:fs/promises'
import path from 'node:path'

import sharp from 'sharp'

const SOURCE_DIRECTORY = path.join(__dirname, 'covers')
const APP_OUTPUT_DIRECTORY = path.join(__dirname, '../assets/covers')
const SHARE_OUTPUT_DIRECTORY = path.join(__dirname, '../../api/tidings/sharing/static/covers')

const WEBP_OPTIONS = { quality: 90, effort: 6, smartSubsample: true }

/** The Open Graph image size, in pixels. */
const SHARE_CROP_SIZE = { width: 1200, height: 630 }
const DEFAULT_SHARE_CROP_TOP = 220
/** Crop offsets, by cover key, for subjects that the default offset would cut. */
const SHARE_CROP_TOPS: Partial<Record<string, number>> = {
  beach: 230,
  books: 240,
  cliffs: 120,
  fair: 160,
  fireworks: 150,
  holiday: 200,
  lanterns: 205,
  parade: 205,
  sailing: 200,
  street: 250,
  wedding: 260,
}

async function renderCover(key: string): Promise<void> {
  const sourcePath = path.join(SOURCE_DIRECTORY, `${key}.svg`)
  const fileName = `${key}.webp`
  const top = SHARE_CROP_TOPS[key] ?? DEFAULT_SHARE_CROP_TOP

  await sharp(sourcePath).webp(WEBP_OPTIONS).toFile(path.join(APP_OUTPUT_DIRECTORY, fileName))
  await sharp(sourcePath)
    .extract({ left: 0, top, ...SHARE_CROP_SIZE })
    .webp(WEBP_OPTIONS)
    .toFile(path.join(SHARE_OUTPUT_DIRECTORY, fileName))
}

/** Renders each cover SVG as a square WebP for the app and a wide crop for the share pages. */
export async function renderCovers(): Promise<void> {
  await mkdir(APP_OUTPUT_DIRECTORY, { recursive: true })
  await mkdir(SHARE_OUTPUT_DIRECTORY, { recursive: true })

  const fileNames = await readdir(SOURCE_DIRECTORY)
  const keys = fileNames
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => path.basename(fileName, '.svg'))
  await Promise.all(keys.map(renderCover))
}
