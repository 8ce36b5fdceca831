import { mkdir } from 'node:fs/promises'
import path from 'node:path'

import sharp from 'sharp'

const SOURCE_DIRECTORY = path.join(__dirname, 'icon')
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icon')

const ICONS = [
  // App Store Connect rejects an app icon that has an alpha channel.
  { name: 'icon', hasAlpha: false },
  { name: 'adaptive-foreground', hasAlpha: true },
  { name: 'adaptive-monochrome', hasAlpha: true },
  { name: 'notification', hasAlpha: true },
  { name: 'splash', hasAlpha: true },
]

/** Renders each icon SVG as a PNG, at the width and height that the SVG declares. */
export async function renderIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true })

  await Promise.all(
    ICONS.map(({ name, hasAlpha }) => {
      const source = sharp(path.join(SOURCE_DIRECTORY, `${name}.svg`))
      const image = hasAlpha ? source : source.removeAlpha()
      return image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`))
    }),
  )
}
