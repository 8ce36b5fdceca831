import type { ReactNode } from 'react'

import { Text } from '../Text'

/** At full size, a longer title would fill the screen of a small phone. */
const MAX_FULL_SIZE_LENGTH = 60

/** The heading of an event, a weekend or a guide. */
export function DetailTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant={title.length > MAX_FULL_SIZE_LENGTH ? 'heroTitle' : 'detailTitle'}
    >
      {title}
    </Text>
  )
}
