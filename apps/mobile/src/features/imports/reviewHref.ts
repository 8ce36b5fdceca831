import type { Href } from 'expo-router'

/** The review queue, filtered by the name of a file or a feed. */
export function getReviewHref(sourceName: string): Href {
  return { pathname: '/editor/review', params: { source: sourceName } }
}
