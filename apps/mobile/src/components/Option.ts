import type { LucideIcon } from 'lucide-react-native'

/** One choice in a chip group or an option list. */
export interface Option<Value> {
  value: Value
  label: string
  icon?: LucideIcon
}
