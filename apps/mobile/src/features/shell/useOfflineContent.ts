import { useQuery } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { useEffect } from 'react'

import { guidesQuery } from '@/features/guides/queries'
import { sponsorsQuery } from '@/features/sponsors/queries'
import { venuesQuery } from '@/features/venues/queries'
import { useHolidays, weekendsQuery } from '@/features/weekends/queries'

/** Keeps the content of unvisited screens cached. `CalendarProvider` does the same for events. */
export function useOfflineContent(): void {
  const { data: weekends } = useQuery(weekendsQuery)
  const { data: guides } = useQuery(guidesQuery)
  const { data: sponsors } = useQuery(sponsorsQuery)
  useQuery(venuesQuery)
  useHolidays()

  useEffect(() => {
    const imageUrls = [
      ...(weekends ?? []).map((weekend) => weekend.coverUrl),
      ...(guides ?? []).map((guide) => guide.coverUrl),
      ...(sponsors ?? []).map((sponsor) => sponsor.bannerUrl),
    ].filter((url) => url !== null)
    if (imageUrls.length > 0) void Image.prefetch(imageUrls, 'disk')
  }, [weekends, guides, sponsors])
}
