import { router } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import MapPin from 'lucide-react-native/icons/map-pin'
import Megaphone from 'lucide-react-native/icons/megaphone'
import Sailboat from 'lucide-react-native/icons/sailboat'
import type { ReactNode } from 'react'

import type { EditorSummary } from '@/api/generated/types.gen'
import { RowGroup } from '@/components/Card'
import { NavigationRow } from '@/components/NavigationRow'
import { formatCount, formatNumber } from '@/domain/textFormats'

/** Links to the record lists. They work without `summary`, which only supplies the counts. */
export function RecordListRows({ summary }: { summary: EditorSummary | undefined }): ReactNode {
  return (
    <RowGroup>
      <NavigationRow
        icon={CalendarDays}
        label="Events"
        valueText={summary && `${formatNumber(summary.upcomingEventCount)} upcoming`}
        onPress={() => router.navigate('/editor/events')}
      />
      <NavigationRow
        icon={Sailboat}
        label="Weekends"
        valueText={summary && formatWeekendCounts(summary)}
        onPress={() => router.navigate('/editor/weekends')}
      />
      <NavigationRow
        icon={BookOpen}
        label="Guides"
        valueText={summary && formatGuideCounts(summary)}
        onPress={() => router.navigate('/editor/guides')}
      />
      <NavigationRow
        icon={Megaphone}
        label="Sponsors"
        valueText={summary && `${summary.activeSponsorCount} active`}
        onPress={() => router.navigate('/editor/sponsors')}
      />
      <NavigationRow
        icon={MapPin}
        label="Venues"
        valueText={summary && formatNumber(summary.venueCount)}
        onPress={() => router.navigate('/editor/venues')}
      />
    </RowGroup>
  )
}

function formatWeekendCounts({
  upcomingWeekendCount,
  featuredWeekendCount,
}: EditorSummary): string {
  const text = `${upcomingWeekendCount} upcoming`
  return featuredWeekendCount > 0 ? appendCount(text, `${featuredWeekendCount} featured`) : text
}

function formatGuideCounts({ publishedGuideCount, draftGuideCount }: EditorSummary): string {
  const text = `${publishedGuideCount} published`
  return draftGuideCount > 0 ? appendCount(text, formatCount(draftGuideCount, 'draft')) : text
}

/** A no-break space keeps the number of `countText` on the line of its word. */
function appendCount(text: string, countText: string): string {
  return `${text}, ${countText.replace(' ', '\u00A0')}`
}
