import type { ReactNode } from 'react'

/** Avoids a single word on a paragraph's last line, as the line breaking of a phone does. */
export function LineBreakStyles(): ReactNode {
  return <style>{'body { text-wrap-style: pretty }'}</style>
}
