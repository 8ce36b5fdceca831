import type {
  EditorEvent,
  EditorGuide,
  EditorSponsor,
  EditorWeekend,
  PublicVenue,
  SubmissionKind,
} from '@/api/generated/types.gen'

/** A submission has the id of the event or weekend that it created. */
interface Submission {
  kind: SubmissionKind
  contact: string | null
  createdAt: string
  reviewNote: string | null
}

export const database = {
  events: new Map<string, EditorEvent>(),
  weekends: new Map<string, EditorWeekend>(),
  guides: new Map<string, EditorGuide>(),
  sponsors: new Map<string, EditorSponsor>(),
  venues: new Map<string, PublicVenue>(),
  submissions: new Map<string, Submission>(),
  accessTokens: new Set<string>(),
}

export function findReviewable(id: string): EditorEvent | EditorWeekend | undefined {
  return database.events.get(id) ?? database.weekends.get(id)
}
