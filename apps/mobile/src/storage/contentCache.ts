// Persists public content, one storage entry per query. Any entry can be downloaded again.
import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core'
import * as z from 'zod'

import {
  zAppConfig,
  zHolidayList,
  zPublicEventList,
  zPublicGuideList,
  zPublicSponsorList,
  zPublicVenueList,
  zPublicWeekendList,
} from '@/api/generated/zod.gen'

const KEY_PREFIX = 'cache'
/** Increment to discard stored entries that are outdated although they pass validation. */
const CACHE_VERSION = '1'

/** The schema of each query's data, by the second element of its query key. */
const DATA_SCHEMAS: Record<string, z.ZodType> = {
  config: zAppConfig,
  events: z.object({ month: z.string().regex(/^\d{4}-\d{2}$/), events: zPublicEventList }),
  guides: zPublicGuideList,
  holidays: zHolidayList,
  sponsors: zPublicSponsorList,
  venues: zPublicVenueList,
  weekends: zPublicWeekendList,
}

export const contentPersister = experimental_createQueryPersister({
  storage: AsyncStorage,
  prefix: KEY_PREFIX,
  buster: CACHE_VERSION,
  deserialize: parseCacheEntry,
  maxAge: Infinity,
  refetchOnRestore: 'always',
})

/** Removes the entries whose storage key, which contains the query key, satisfies `predicate`. */
export async function evictContentCache(
  predicate: (storageKey: string) => boolean = () => true,
): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(
    storageKeys.filter((key) => key.startsWith(`${KEY_PREFIX}-`) && predicate(key)),
  )
}

/** Throws if the entry is invalid. The persister then removes it and runs the query. */
function parseCacheEntry(json: string): PersistedQuery {
  const entry: PersistedQuery = JSON.parse(json)
  const schema = DATA_SCHEMAS[String(entry.queryKey[1])]
  if (!schema) throw new Error(`No data schema for queryHash=${entry.queryHash}`)
  schema.parse(entry.state.data)
  return entry
}
