// A save sets the review status of a new event or weekend only. Later changes are review decisions.
import { approveReviewItems, reopenReviewItems } from '@/api/generated/sdk.gen'
import type { Decision, ReviewStatus } from '@/api/generated/types.gen'

import type { SaveIntent } from '../records/useSaveRecord'

export function getInitialStatus(intent: SaveIntent): ReviewStatus {
  return intent === 'publish' ? 'approved' : 'pending'
}

/** Publishes or unpublishes those of the saved `listings` that are not in that state yet. */
export async function applyIntent(intent: SaveIntent, listings: Decision[]): Promise<void> {
  const filterByStatus = (status: ReviewStatus): Decision[] =>
    listings.filter((listing) => listing.status === status)

  if (intent === 'unpublish') await sendDecision(reopenReviewItems, filterByStatus('approved'))
  if (intent === 'publish') {
    // Only a pending record can be approved.
    const reopenedListings = await sendDecision(reopenReviewItems, filterByStatus('rejected'))
    await sendDecision(approveReviewItems, [...filterByStatus('pending'), ...reopenedListings])
  }
}

async function sendDecision(
  decideItems: typeof approveReviewItems | typeof reopenReviewItems,
  listings: Decision[],
): Promise<Decision[]> {
  if (listings.length === 0) return []
  const items = listings.map(({ id, updatedAt }) => ({ id, updatedAt }))
  return (await decideItems({ body: { items } })).data
}
