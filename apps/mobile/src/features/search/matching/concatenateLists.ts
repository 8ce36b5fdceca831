/** Equals `lists.flat()`, which visits each item and is far slower on thousands of them. */
export function concatenateLists<Item>(lists: Item[][]): Item[] {
  const emptyList: Item[] = []
  return emptyList.concat(...lists)
}
