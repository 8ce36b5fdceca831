import type { ReactNode } from 'react'

const COVERED_SCREEN_RULE = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden }
`

/**
 * Keeps a covered stack screen laid out, as a phone does. The browser's stack sets `display: none`,
 * under which a virtualized list measures its rows as empty and loses its scroll offset.
 */
export function StackStyles(): ReactNode {
  return <style>{COVERED_SCREEN_RULE}</style>
}
