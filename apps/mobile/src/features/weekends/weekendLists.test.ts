import { buildWeekend } from '@tests/factories'

import {
  addMonthHeaders,
  findOverlappingHoliday,
  listFeaturedWeekends,
  listUpcomingWeekends,
} from './weekendLists'

const FAIR = buildWeekend({ title: 'Fair', startDate: '2027-08-12', endDate: '2027-08-15' })
const RACE = buildWeekend({ title: 'Race', startDate: '2027-08-14', endDate: '2027-08-14' })
const DERBY = buildWeekend({ title: 'Derby', startDate: '2027-09-12', endDate: '2027-10-16' })

const getTitles = (weekends) => weekends.map(({ title }) => title)
const getHeaderMonths = (items) => items.map(({ headerMonth }) => headerMonth)

describe('listUpcomingWeekends', () => {
  it('keeps a weekend through its endDate', () => {
    expect(getTitles(listUpcomingWeekends([FAIR, RACE], '2027-08-15'))).toEqual(['Fair'])
  })
})

describe('listFeaturedWeekends', () => {
  it('sorts by featureOrder, then by startDate', () => {
    const weekends = [
      { ...FAIR, featured: true, featureOrder: 2 },
      { ...RACE, featured: true, featureOrder: 2 },
      { ...DERBY, featured: true, featureOrder: 1 },
    ]

    expect(getTitles(listFeaturedWeekends(weekends))).toEqual(['Derby', 'Fair', 'Race'])
  })

  it('omits weekends that are not featured', () => {
    expect(getTitles(listFeaturedWeekends([FAIR, { ...DERBY, featured: true }]))).toEqual(['Derby'])
  })

  it('returns the next weekend if none is featured', () => {
    expect(getTitles(listFeaturedWeekends([FAIR, DERBY]))).toEqual(['Fair'])
  })
})

describe('addMonthHeaders', () => {
  it('marks the first weekend of each month', () => {
    const items = addMonthHeaders([FAIR, RACE, DERBY], '2027-07-10')

    expect(getHeaderMonths(items)).toEqual(['2027-08', undefined, '2027-09'])
  })

  it('lists a weekend in progress under the current month', () => {
    expect(getHeaderMonths(addMonthHeaders([DERBY], '2027-10-05'))).toEqual(['2027-10'])
  })
})

describe('findOverlappingHoliday', () => {
  it.each(['2027-08-12', '2027-08-15'])('finds a holiday on the boundary date %s', (date) => {
    expect(findOverlappingHoliday(FAIR, [{ date }])).toEqual({ date })
  })

  it.each(['2027-08-11', '2027-08-16'])('ignores a holiday on the adjacent date %s', (date) => {
    expect(findOverlappingHoliday(FAIR, [{ date }])).toBeUndefined()
  })
})
