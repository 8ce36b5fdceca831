// Reads and writes data that exists only on this phone, as `{ version, value }` JSON.
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as z from 'zod'

import { evictContentCache } from './contentCache'

const KEY_PREFIX = 'userData:'
const BACKUP_KEY_PREFIX = 'userDataBackup:'

export interface UserDataEntry<Value> {
  key: string
  /** The format version of the stored value. */
  version: number
  schema: z.ZodType<Value>
  defaultValue: Value
}

/** Serialized values by entry key. */
export type SerializedUserData = Record<string, string | null>

export async function readAllUserData(): Promise<SerializedUserData> {
  const storageKeys = await AsyncStorage.getAllKeys()
  const items = await AsyncStorage.multiGet(storageKeys.filter((key) => key.startsWith(KEY_PREFIX)))
  return Object.fromEntries(items.map(([key, json]) => [key.slice(KEY_PREFIX.length), json]))
}

/** Returns undefined if `json` is missing, corrupt or of another format version. */
export function parseUserData<Value>(
  entry: UserDataEntry<Value>,
  json: string | null | undefined,
): { value: Value } | undefined {
  if (!json) return undefined
  try {
    return z
      .object({ version: z.literal(entry.version), value: entry.schema })
      .parse(JSON.parse(json))
  } catch {
    return undefined
  }
}

/** Stores `transform(currentValue)` and returns its JSON. Calls must not overlap. */
export async function writeUserData<Value>(
  entry: UserDataEntry<Value>,
  transform: (value: Value) => Value,
): Promise<string> {
  const storedJson = await AsyncStorage.getItem(KEY_PREFIX + entry.key)
  const stored = parseUserData(entry, storedJson)
  if (storedJson && !stored) {
    // An unreadable value is retained, so that a later release can recover it.
    await setItemWithEviction(BACKUP_KEY_PREFIX + entry.key, storedJson)
  }
  const value = transform(stored ? stored.value : entry.defaultValue)
  const json = JSON.stringify({ version: entry.version, value })
  await setItemWithEviction(KEY_PREFIX + entry.key, json)
  return json
}

async function setItemWithEviction(storageKey: string, json: string): Promise<void> {
  try {
    await AsyncStorage.setItem(storageKey, json)
  } catch {
    await evictContentCache()
    await AsyncStorage.setItem(storageKey, json)
  }
}
