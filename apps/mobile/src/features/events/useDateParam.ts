import { useLocalSearchParams } from 'expo-router'
import * as z from 'zod'

import type { IsoDate } from '@/domain/dates'

const DATE_SCHEMA = z.iso.date()

/** The route's `date` parameter, or undefined if it is absent or not a valid date. */
export function useDateParam(): IsoDate | undefined {
  return DATE_SCHEMA.safeParse(useLocalSearchParams().date).data
}
