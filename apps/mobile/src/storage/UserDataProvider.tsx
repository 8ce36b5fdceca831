import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react'
import { useStore } from 'zustand'

import { useRequiredContext } from '@/services/useRequiredContext'

import { readAllUserData, type UserDataEntry } from './userData'
import { createUserDataStore, deserializeValue, type UserDataStore } from './userDataStore'

const UserDataContext = createContext<UserDataStore | null>(null)

/** Renders `children` once the user data is in memory, so that reads are synchronous. */
export function UserDataProvider({ children }: PropsWithChildren): ReactNode {
  const [store, setStore] = useState<UserDataStore | null>(null)

  useEffect(() => {
    // If storage is unreadable, the app starts with defaults. Each write reads storage again
    // first, so the defaults cannot replace stored data.
    void readAllUserData()
      .catch(() => ({}))
      .then((values) => setStore(createUserDataStore(values)))
  }, [])

  return store && <UserDataContext value={store}>{children}</UserDataContext>
}

export function useUserDataStore(): UserDataStore {
  return useRequiredContext(UserDataContext, 'UserDataProvider')
}

export function useUserData<Value>(
  entry: UserDataEntry<Value>,
): [value: Value, updateValue: (transform: (value: Value) => Value) => Promise<void>] {
  const store = useUserDataStore()
  const json = useStore(store.serializedValues, (values) => values[entry.key])
  const value = useMemo(() => deserializeValue(entry, json), [entry, json])
  const updateValue = useCallback(
    (transform: (value: Value) => Value) => store.updateValue(entry, transform),
    [store, entry],
  )
  return [value, updateValue]
}
