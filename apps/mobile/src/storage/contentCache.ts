// Persists public content, one storage entry per query. Any entry can be downloaded again.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core'

const KEY_PREFIX = 'cache'
/** Increment when the app starts to require a response field that stored entries lack. */
const CACHE_VERSION = '1'

export const contentPersister = experimental_createQueryPersister({
  storage: AsyncStorage,
  prefix: KEY_PREFIX,
  buster: CACHE_VERSION,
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
