import { mkdir, readFile } from 'node:fs/promises'
import path from 'node:path'

import sharp, { type OverlayOptions } from 'sharp'

type Position = [longitude: number, latitude: number]
type MultiPolygon = { coordinates: Position[][][] }
type Point = { x: number; y: number }
type Town = { name: string; center: Position; labelOffset: Point }
type Theme = { name: string; sea: string; halo: string; land: string; shore: string; label: string }

const SHORELINE_PATH = path.join(__dirname, 'map/shoreline.geojson')
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/map')
const LABEL_FONT_PATH = require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf')

const ZOOM = 10
const PIXELS_PER_POINT = 3
const TILE_SIZE_PIXELS = 256 * PIXELS_PER_POINT
const LABEL_SIZE_PIXELS = 11 * PIXELS_PER_POINT
/** Inclusive Web Mercator tile indices at `ZOOM`. */
const TILE_RANGE = { minX: 310, maxX: 311, minY: 381, maxY: 383 }
const COLUMN_COUNT = TILE_RANGE.maxX - TILE_RANGE.minX + 1
const ROW_COUNT = TILE_RANGE.maxY - TILE_RANGE.minY + 1

const THEMES: Theme[] = [
  {
    name: 'light',
    sea: '#CFE2E5',
    halo: '#E6EFEA',
    land: '#F6F1E6',
    shore: '#B2C3C3',
    label: '#47545C',
  },
  {
    name: 'dark',
    sea: '#0E2A35',
    halo: '#183B47',
    land: '#2A3942',
    shore: '#4A5F69',
    label: '#C0C7C8',
  },
]

/** `labelOffset` is in points from `center`, and clears a pin of radius 15 drawn at any center. */
const TOWNS: Town[] = [
  { name: 'Aquinnah', center: [-70.813, 41.3415], labelOffset: { x: 0, y: -23 } },
  { name: 'Chilmark', center: [-70.74528, 41.34306], labelOffset: { x: 27, y: 22 } },
  { name: 'Edgartown', center: [-70.51336, 41.38901], labelOffset: { x: -44, y: 12 } },
  { name: 'Oak Bluffs', center: [-70.56197, 41.45428], labelOffset: { x: 44, y: -4 } },
  { name: 'Vineyard Haven', center: [-70.60364, 41.45428], labelOffset: { x: -65, y: -19 } },
  { name: 'West Tisbury', center: [-70.67447, 41.38122], labelOffset: { x: 14, y: -23 } },
]

/** Projects a position to Web Mercator pixels, from the top left corner of `TILE_RANGE`. */
function projectPosition([longitude, latitude]: Position): Point {
  const tilesPerAxis = 2 ** ZOOM
  const mercatorY = Math.asinh(Math.tan((latitude * Math.PI) / 180))
  const tileX = ((longitude + 180) / 360) * tilesPerAxis
  const tileY = ((1 - mercatorY / Math.PI) / 2) * tilesPerAxis
  return {
    x: (tileX - TILE_RANGE.minX) * TILE_SIZE_PIXELS,
    y: (tileY - TILE_RANGE.minY) * TILE_SIZE_PIXELS,
  }
}

function buildRingPath(ring: Position[]): string {
  const points = ring.map(projectPosition).map(({ x, y }) => `${x} ${y}`)
  return `M${points.join('L')}Z`
}

function buildMapSvg(shoreline: MultiPolygon, theme: Theme): string {
  const width = COLUMN_COUNT * TILE_SIZE_PIXELS
  const height = ROW_COUNT * TILE_SIZE_PIXELS
  const outline = shoreline.coordinates.flat().map(buildRingPath).join('')
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="blur" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="8"/></filter>
    <rect width="100%" height="100%" fill="${theme.sea}"/>
    <g fill="none" stroke-linejoin="round">
      <path d="${outline}" stroke="${theme.halo}" stroke-width="40" opacity="0.6"
        filter="url(#blur)"/>
      <path d="${outline}" fill="${theme.land}" stroke="${theme.shore}" stroke-width="2"/>
    </g>
  </svg>`
}

/** Uses sharp's text input because SVG `<text>` can only use fonts installed on the system. */
async function renderLabel(town: Town, theme: Theme): Promise<OverlayOptions> {
  const text = {
    text: `<span foreground="${theme.label}">${town.name}</span>`,
    font: `Inter Medium ${LABEL_SIZE_PIXELS}px`,
    fontfile: LABEL_FONT_PATH,
    rgba: true,
  }
  const { data, info } = await sharp({ text }).png().toBuffer({ resolveWithObject: true })
  const center = projectPosition(town.center)
  return {
    input: data,
    left: Math.round(center.x + town.labelOffset.x * PIXELS_PER_POINT - info.width / 2),
    top: Math.round(center.y + town.labelOffset.y * PIXELS_PER_POINT - info.height / 2),
  }
}

function listTiles(): Point[] {
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => ({
    x: TILE_RANGE.minX + (index % COLUMN_COUNT),
    y: TILE_RANGE.minY + Math.floor(index / COLUMN_COUNT),
  }))
}

async function writeTile(mapImage: Buffer, tile: Point, outputDirectory: string): Promise<void> {
  await sharp(mapImage)
    .extract({
      left: (tile.x - TILE_RANGE.minX) * TILE_SIZE_PIXELS,
      top: (tile.y - TILE_RANGE.minY) * TILE_SIZE_PIXELS,
      width: TILE_SIZE_PIXELS,
      height: TILE_SIZE_PIXELS,
    })
    .removeAlpha()
    .png({ compressionLevel: 9 })
    .toFile(path.join(outputDirectory, `${ZOOM}-${tile.x}-${tile.y}.png`))
}

async function renderTheme(shoreline: MultiPolygon, theme: Theme): Promise<void> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, theme.name)
  await mkdir(outputDirectory, { recursive: true })

  const mapSvg = Buffer.from(buildMapSvg(shoreline, theme))
  const labels = await Promise.all(TOWNS.map((town) => renderLabel(town, theme)))
  const mapImage = await sharp(mapSvg).composite(labels).png().toBuffer()
  await Promise.all(listTiles().map((tile) => writeTile(mapImage, tile, outputDirectory)))
}

/** Renders the island as one image per theme, then slices each image into tiles. */
export async function renderMapTiles(): Promise<void> {
  const shoreline: MultiPolygon = JSON.parse(await readFile(SHORELINE_PATH, 'utf8'))
  await Promise.all(THEMES.map((theme) => renderTheme(shoreline, theme)))
}
