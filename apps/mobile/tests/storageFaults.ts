import AsyncStorage from '@react-native-async-storage/async-storage'

const setItem = AsyncStorage.setItem.getMockImplementation()

/** Until the test ends, each write fails if `shouldFail()` is true. */
export function failStorageWrites(shouldFail = () => true) {
  AsyncStorage.setItem.mockImplementation((key, value) =>
    shouldFail() ? Promise.reject(new Error('SQLITE_FULL')) : setItem(key, value),
  )
}

afterEach(() => {
  AsyncStorage.setItem.mockImplementation(setItem)
})
