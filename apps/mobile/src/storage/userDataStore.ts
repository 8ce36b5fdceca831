import { createStore, type StoreApi } from 'zustand'

import {
  parseUserData,
  type SerializedUserData,
  type UserDataEntry,
  writeUserData,
} from './userData'

/** An in-memory copy of the user data. A value changes only after it has been stored. */
export interface UserDataStore {
  serializedValues: StoreApi<SerializedUserData>
  getValue<Value>(entry: UserDataEntry<Value>): Value
  /** Rejects, and keeps the previous value, if storage fails. */
  updateValue<Value>(entry: UserDataEntry<Value>, transform: (value: Value) => Value): Promise<void>
}

export function createUserDataStore(initialValues: SerializedUserData): UserDataStore {
  const serializedValues = createStore(() => initialValues)
  let previousWrite: Promise<unknown> = Promise.resolve()

  return {
    serializedValues,
    getValue: (entry) => deserializeValue(entry, serializedValues.getState()[entry.key]),
    async updateValue(entry, transform) {
      const write = Promise.allSettled([previousWrite]).then(() => writeUserData(entry, transform))
      previousWrite = write
      serializedValues.setState({ [entry.key]: await write })
    },
  }
}

export function deserializeValue<Value>(
  entry: UserDataEntry<Value>,
  json: string | null | undefined,
): Value {
  const stored = parseUserData(entry, json)
  return stored ? stored.value : entry.defaultValue
}
