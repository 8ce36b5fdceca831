import type { ReactNode } from 'react'
import { View } from 'react-native'
import Markdown, { type ASTNode, MarkdownIt, type RenderRules } from 'react-native-markdown-display'

import { Text } from '@/components/Text'
import { InlineLink, LinkedParagraph, type TextLink } from '@/features/links/LinkedParagraph'

// Remote images would be unavailable offline, and tables and code do not suit a phone.
const MARKDOWN_PARSER = MarkdownIt({ linkify: true }).disable([
  'image',
  'table',
  'code',
  'fence',
  'backticks',
])

const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} className="gap-3">
      {children}
    </View>
  ),
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  paragraph: renderBlock,
  bullet_list: renderBlock,
  ordered_list: renderBlock,
  list_item: renderListItem,
  blockquote: (node, children) => (
    <View key={node.key} className="gap-3 rounded-field bg-primary-subtle px-4 py-3">
      {children}
    </View>
  ),
  hr: (node) => <View key={node.key} className="my-2 h-px bg-border" />,
  textgroup: (node, children) => (
    <LinkedParagraph key={node.key} links={findLinks(node)}>
      {children}
    </LinkedParagraph>
  ),
  text: (node) => node.content,
  softbreak: () => ' ',
  strong: (node, children) => (
    <Text key={node.key} variant="bodyStrong">
      {children}
    </Text>
  ),
  link: (node) => <InlineLink key={node.key} link={toTextLink(node)} />,
}

export function GuideBody({ markdown }: { markdown: string }): ReactNode {
  return (
    <Markdown markdownit={MARKDOWN_PARSER} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  )
}

function renderHeading(node: ASTNode): ReactNode {
  const variant = node.type === 'heading1' || node.type === 'heading2' ? 'cardTitle' : 'rowTitle'
  return (
    <Text key={node.key} role="heading" variant={variant} className="pt-2">
      {getPlainText(node)}
    </Text>
  )
}

function renderBlock(node: ASTNode, children: ReactNode): ReactNode {
  return (
    <View key={node.key} className="gap-2">
      {children}
    </View>
  )
}

function renderListItem(node: ASTNode, children: ReactNode, [list]: ASTNode[]): ReactNode {
  const itemNumber = Number(list?.attributes.start ?? 1) + node.index
  return (
    <View key={node.key} className="flex-row gap-2 pl-1">
      <Text variant="bodyStrong" color="primary-text" className="min-w-3">
        {list?.type === 'ordered_list' ? `${itemNumber}.` : '•'}
      </Text>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  )
}

function findLinks(node: ASTNode): TextLink[] {
  return node.type === 'link' ? [toTextLink(node)] : node.children.flatMap(findLinks)
}

function toTextLink(node: ASTNode): TextLink {
  return { text: getPlainText(node), url: String(node.attributes.href) }
}

function getPlainText(node: ASTNode): string {
  if (node.type === 'softbreak') return ' '
  return node.type === 'text' ? node.content : node.children.map(getPlainText).join('')
}
