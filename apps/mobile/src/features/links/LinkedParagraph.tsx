import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { useAccessibilityState } from '@/services/accessibility'

import { useLinks } from './useLinks'

const NON_BREAKING_HYPHEN = '\u2011'

export interface TextLink {
  text: string
  url: string
}

/**
 * A paragraph whose `children` contain an `InlineLink` for each of `links`. VoiceOver cannot focus
 * nested text, so with a screen reader each link is also a button below the paragraph.
 */
export function LinkedParagraph({
  links,
  children,
}: PropsWithChildren<{ links: TextLink[] }>): ReactNode {
  const { isScreenReaderEnabled } = useAccessibilityState()
  const { openUrl } = useLinks()
  return (
    <View className="gap-2">
      <Text color="body-foreground">{children}</Text>
      {isScreenReaderEnabled &&
        links.map((link, index) => (
          <Button
            key={index}
            label={link.text}
            variant="subtle"
            size="small"
            onPress={() => openUrl(link.url)}
            className="max-w-full self-start"
          />
        ))}
    </View>
  )
}

export function InlineLink({ link }: { link: TextLink }): ReactNode {
  const { openUrl } = useLinks()
  const isPhoneNumber = link.url.startsWith('tel:')
  return (
    <Text role="link" color="primary-text" onPress={() => openUrl(link.url)} className="underline">
      {isPhoneNumber ? link.text.replaceAll('-', NON_BREAKING_HYPHEN) : link.text}
    </Text>
  )
}
