// Selects the counts of one analytics event from a usage report.
import type { AnalyticsEventName, AnalyticsScreen, UsageReport } from '@/api/generated/types.gen'
import { formatDate } from '@/domain/dateFormats'

const SCREEN_NAMES: Record<AnalyticsScreen, string> = {
  weekends: 'Weekends',
  weekendDetail: 'Weekend details',
  events: 'Events',
  eventDetail: 'Event details',
  guides: 'Guides',
  guideDetail: 'Guide details',
  search: 'Search',
  saved: 'Saved',
  more: 'More',
  submit: 'Submit an event',
  submissions: 'My submissions',
  subscribe: 'Subscribe',
  appearance: 'Appearance',
  privacy: 'Privacy',
  about: 'About',
}

export interface DataPoint {
  label: string
  count: number
}

/** Oldest day first. */
export function listDailyCounts(report: UsageReport, eventName: AnalyticsEventName): DataPoint[] {
  return report.days.map(({ day, counts }) => ({
    label: formatDate(day),
    count: counts[eventName],
  }))
}

/** Highest count first. Omits screens whose count is 0. */
export function listScreenCounts(report: UsageReport, eventName: AnalyticsEventName): DataPoint[] {
  return report.screens
    .map(({ screen, counts }) => ({ label: SCREEN_NAMES[screen], count: counts[eventName] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
}

/** Returns the first point with the highest count, or undefined if every count is 0. */
export function findMaxPoint(points: DataPoint[]): DataPoint | undefined {
  const maxCount = Math.max(...points.map(({ count }) => count))
  return points.find(({ count }) => count > 0 && count === maxCount)
}
