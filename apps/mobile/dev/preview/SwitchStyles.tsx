import type { ReactNode } from 'react'

const THUMB_RULE =
  'div:has(+ input[role="switch"]) { background-color: var(--primary-foreground) !important }'

/** react-native-web ignores `thumbColor` while a switch is on. */
export function SwitchStyles(): ReactNode {
  return <style>{THUMB_RULE}</style>
}
