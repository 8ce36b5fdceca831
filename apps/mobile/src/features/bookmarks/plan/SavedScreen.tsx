import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { RowGroup } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ListScreen } from '@/components/screens/ListScreen'
import { useIsDetailPane } from '@/components/screens/SplitView'
import { SectionHeader } from '@/components/SectionHeader'
import { useScreenView } from '@/features/analytics/usageTracking'
import { usePublicUrl } from '@/features/config/queries'
import { formatDayHeading } from '@/features/events/eventFormats'
import { ShareButton } from '@/features/sharing/ShareButton'
import { formatPlanText } from '@/features/sharing/shareText'
import { formatRelativeStart } from '@/features/weekends/countdown'
import { useNow, useToday } from '@/services/ClockProvider'
import { useUserData } from '@/storage/UserDataProvider'

import { type Bookmark, BOOKMARKS } from '../bookmarks'
import { hasChangeNotice } from '../changes'
import { useBookmarkActions } from '../useBookmarkActions'
import { ChangeNotice } from './ChangeNotice'
import { buildPlan, findOverlaps, type Plan, type PlanDay } from './plan'
import { SavedRow } from './SavedRow'

const PLAN_TITLE = 'My Martha’s Vineyard plan'

type Section = { type: 'changes' | 'past'; bookmarks: Bookmark[] } | ({ type: 'day' } & PlanDay)

export function SavedScreen(): ReactNode {
  const [bookmarks] = useUserData(BOOKMARKS)
  const plan = buildPlan(bookmarks, useNow(), useToday())
  useScreenView('saved')

  const sections: Section[] = [
    { type: 'changes', bookmarks: [...plan.upcoming, ...plan.past].filter(hasChangeNotice) },
    ...plan.days.map((day): Section => ({ type: 'day', ...day })),
    { type: 'past', bookmarks: plan.past },
  ]

  return (
    <ListScreen
      title="Saved"
      subtitle={plan.days.length > 0 ? 'Your plan, day by day.' : undefined}
      parentHref="/"
      actions={<SharePlanButton plan={plan} />}
      items={sections.filter((section) => section.bookmarks.length > 0)}
      keyExtractor={(section) => (section.type === 'day' ? section.date : section.type)}
      getItemType={(section) => section.type}
      renderItem={(section) => (
        <View className="gap-3">
          {section.type === 'changes' && <ChangesSection bookmarks={section.bookmarks} />}
          {section.type === 'day' && <DaySection day={section} plan={plan} />}
          {section.type === 'past' && <PastSection bookmarks={section.bookmarks} />}
        </View>
      )}
      fallback={<EmptyPlan />}
    />
  )
}

function SharePlanButton({ plan }: { plan: Plan }): ReactNode {
  const publicUrl = usePublicUrl()
  const snapshots = plan.upcoming
    .map(({ current }) => current)
    .filter(({ scheduleStatus }) => scheduleStatus !== 'removed')
  if (snapshots.length === 0) return null
  return (
    <ShareButton title={PLAN_TITLE} message={formatPlanText(PLAN_TITLE, snapshots, publicUrl)} />
  )
}

function ChangesSection({ bookmarks }: { bookmarks: Bookmark[] }): ReactNode {
  return (
    <>
      <SectionHeader title="What changed" />
      {bookmarks.map((bookmark) => (
        <ChangeNotice key={bookmark.id} bookmark={bookmark} />
      ))}
    </>
  )
}

function DaySection({ day, plan }: { day: PlanDay; plan: Plan }): ReactNode {
  const today = useToday()
  return (
    <>
      <SectionHeader
        title={formatDayHeading(day.date, today)}
        detail={day.date > today ? formatRelativeStart(day.date, today) : undefined}
      />
      <RowGroup>
        {day.bookmarks.map((bookmark) => (
          <SavedRow
            key={bookmark.id}
            bookmark={bookmark}
            date={day.date}
            overlaps={findOverlaps(bookmark.current, plan.upcoming)}
          />
        ))}
      </RowGroup>
    </>
  )
}

function PastSection({ bookmarks }: { bookmarks: Bookmark[] }): ReactNode {
  const { removeBookmarks } = useBookmarkActions()
  return (
    <>
      <SectionHeader title="Past" />
      <RowGroup>
        {bookmarks.map((bookmark) => (
          <SavedRow key={bookmark.id} bookmark={bookmark} />
        ))}
      </RowGroup>
      <Button
        label="Clear past items"
        variant="secondary"
        size="medium"
        onPress={() => removeBookmarks(bookmarks)}
        className="self-center"
      />
    </>
  )
}

function EmptyPlan(): ReactNode {
  // A detail pane is already inside the tabs, so there is no screen to dismiss.
  const openTab = useIsDetailPane() ? router.navigate : router.dismissTo
  return (
    <EmptyState
      illustrationKey="beach"
      title="Nothing saved yet"
      message="Tap the bookmark on any event or weekend to plan your days."
      action={{ label: 'See what’s on', onPress: () => openTab('/events') }}
    />
  )
}
