import { type ReactNode, useMemo } from 'react'

import { InlineLink, LinkedParagraph, type TextLink } from './LinkedParagraph'
import { splitTextByLinks, type TextSegment } from './textSegments'

/** Plain text whose addresses and phone numbers can be tapped. Renders nothing if `text` is empty. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const segments = useMemo(() => splitTextByLinks(text), [text])
  if (text === '') return null
  return (
    <LinkedParagraph links={segments.filter(isLink)}>
      {segments.map((segment, index) =>
        isLink(segment) ? <InlineLink key={index} link={segment} /> : segment.text,
      )}
    </LinkedParagraph>
  )
}

function isLink(segment: TextSegment): segment is TextLink {
  return segment.url !== null
}
