import AsyncStorage from '@react-native-async-storage/async-storage'
import * as z from 'zod'

import { readAllUserData } from './userData'
import { createUserDataStore } from './userDataStore'

const COUNTER = { key: 'counter', version: 1, schema: z.number(), defaultValue: 0 }

const incrementCount = (count) => count + 1
const openStore = async () => createUserDataStore(await readAllUserData())

it('restores a value after a restart', async () => {
  await (await openStore()).updateValue(COUNTER, () => 7)

  expect((await openStore()).getValue(COUNTER)).toBe(7)
})

it('applies concurrent updates in sequence', async () => {
  const store = await openStore()

  await Promise.all([
    store.updateValue(COUNTER, incrementCount),
    store.updateValue(COUNTER, incrementCount),
  ])

  expect(store.getValue(COUNTER)).toBe(2)
})

it('returns the default for a corrupt value', async () => {
  await AsyncStorage.setItem('userData:counter', '{"version":1,"val')

  expect((await openStore()).getValue(COUNTER)).toBe(0)
})

it('backs up an unreadable value before replacing it', async () => {
  await AsyncStorage.setItem('userData:counter', '{"version":2,"value":9}')

  await (await openStore()).updateValue(COUNTER, incrementCount)

  expect(await AsyncStorage.getItem('userDataBackup:counter')).toBe('{"version":2,"value":9}')
})

it('evicts cached content and retries when storage is full', async () => {
  await AsyncStorage.setItem('cache-["content","guides"]', '[]')
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'))

  await (await openStore()).updateValue(COUNTER, incrementCount)

  expect(await AsyncStorage.getAllKeys()).toEqual(['userData:counter'])
})

it('keeps the previous value when the retry also fails', async () => {
  const store = await openStore()
  const error = new Error('SQLITE_FULL')
  AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error)

  await expect(store.updateValue(COUNTER, incrementCount)).rejects.toThrow('SQLITE_FULL')

  expect(store.getValue(COUNTER)).toBe(0)
})
