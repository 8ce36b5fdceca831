import { useShowToast } from '@/components/ToastProvider'
import type { UserDataEntry } from '@/storage/userData'
import { useUserData } from '@/storage/UserDataProvider'

/** A stored setting. A failed write keeps the previous value and shows a toast. */
export function usePreference<Value>(
  entry: UserDataEntry<Value>,
): [value: Value, setValue: (value: Value) => void] {
  const [value, updateValue] = useUserData(entry)
  const showToast = useShowToast()

  function setValue(nextValue: Value): void {
    updateValue(() => nextValue).catch(() =>
      showToast({ message: 'That setting couldn’t be saved. Is your phone’s storage full?' }),
    )
  }

  return [value, setValue]
}
