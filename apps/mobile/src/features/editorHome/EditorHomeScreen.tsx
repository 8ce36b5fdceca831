import { useQuery } from '@tanstack/react-query'
import { router, useIsFocused } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import FileUp from 'lucide-react-native/icons/file-up'
import KeyRound from 'lucide-react-native/icons/key-round'
import Rss from 'lucide-react-native/icons/rss'
import type { ReactNode } from 'react'

import { RowGroup } from '@/components/Card'
import { NavigationRow } from '@/components/NavigationRow'
import { Notice } from '@/components/Notice'
import { ScrollScreen } from '@/components/screens/ScrollScreen'
import { formatDate } from '@/domain/dateFormats'
import { SignOutButton } from '@/features/auth/SignOutButton'

import { editorSummaryQuery } from './queries'
import { RecordListRows } from './RecordListRows'
import { ReviewSummaryCard } from './ReviewSummaryCard'

export function EditorHomeScreen(): ReactNode {
  // Resubscribing refetches the counts each time the editor returns to this screen.
  const query = useQuery({ ...editorSummaryQuery, subscribed: useIsFocused() })
  const summary = query.data

  return (
    <ScrollScreen title="Editor" parentHref="/more">
      {summary?.isMaxEventDateNear && (
        <Notice
          icon={CalendarClock}
          variant="destructive"
          message={`The calendar takes no dates after ${formatDate(summary.maxEventDate, 'monthDayYear')}. Ask whoever runs the server to extend it.`}
        />
      )}
      <ReviewSummaryCard query={query} />
      <RecordListRows summary={summary} />
      <RowGroup>
        <NavigationRow
          icon={FileUp}
          label="Import a file"
          description="A calendar file or a spreadsheet"
          onPress={() => router.navigate('/editor/import')}
        />
        <NavigationRow
          icon={Rss}
          label="Import sources"
          description="Venues’ calendars, kept current"
          onPress={() => router.navigate('/editor/import-sources')}
        />
      </RowGroup>
      <RowGroup>
        <NavigationRow
          icon={ChartColumn}
          label="Usage"
          onPress={() => router.navigate('/editor/usage')}
        />
        <NavigationRow
          icon={KeyRound}
          label="Change password"
          onPress={() => router.navigate('/editor/password')}
        />
        <SignOutButton />
      </RowGroup>
    </ScrollScreen>
  )
}
