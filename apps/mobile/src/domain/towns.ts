export const TOWNS = [
  'oakBluffs',
  'edgartown',
  'vineyardHaven',
  'westTisbury',
  'chilmark',
  'aquinnah',
] as const

export type Town = (typeof TOWNS)[number]

export const TOWN_NAMES: Record<Town, string> = {
  oakBluffs: 'Oak Bluffs',
  edgartown: 'Edgartown',
  vineyardHaven: 'Vineyard Haven',
  westTisbury: 'West Tisbury',
  chilmark: 'Chilmark',
  aquinnah: 'Aquinnah',
}

export const TOWN_OPTIONS = TOWNS.map((town) => ({ value: town, label: TOWN_NAMES[town] }))

/** The other towns, nearest first by road distance. */
export const TOWN_NEIGHBORS: Record<Town, Town[]> = {
  oakBluffs: ['vineyardHaven', 'edgartown', 'westTisbury', 'chilmark', 'aquinnah'],
  edgartown: ['oakBluffs', 'vineyardHaven', 'westTisbury', 'chilmark', 'aquinnah'],
  vineyardHaven: ['oakBluffs', 'westTisbury', 'edgartown', 'chilmark', 'aquinnah'],
  westTisbury: ['chilmark', 'vineyardHaven', 'edgartown', 'oakBluffs', 'aquinnah'],
  chilmark: ['westTisbury', 'aquinnah', 'vineyardHaven', 'edgartown', 'oakBluffs'],
  aquinnah: ['chilmark', 'westTisbury', 'vineyardHaven', 'edgartown', 'oakBluffs'],
}

/** Items in `origin` come first, then the other towns' by distance. The sort is stable. */
export function sortByNearestTown<Item extends { town: Town }>(
  items: Item[],
  origin: Town,
): Item[] {
  return [origin, ...TOWN_NEIGHBORS[origin]].flatMap((town) =>
    items.filter((item) => item.town === town),
  )
}
