import { buildEvent, buildGuide, buildWeekend } from '@tests/factories'
import { runSearch } from '@tests/runSearch'

function buildOccurrence(date, overrides) {
  return buildEvent({
    title: 'Story Time',
    seriesId: 'series-1',
    startsAt: `${date}T10:30:00-04:00`,
    ...overrides,
  })
}

describe('a series', () => {
  it('appears once, with its next date', () => {
    const events = ['2027-07-06', '2027-07-13', '2027-07-20'].map((date) => buildOccurrence(date))

    expect(runSearch({ events }, { text: 'story' })).toMatchObject([{ firstDate: '2027-07-13' }])
  })

  it('skips a canceled date', () => {
    const events = [
      buildOccurrence('2027-07-13', { scheduleStatus: 'canceled' }),
      buildOccurrence('2027-07-20'),
    ]

    expect(runSearch({ events }, { text: 'story' })).toMatchObject([{ firstDate: '2027-07-20' }])
  })

  it('appears with its next date when every date is canceled', () => {
    const events = ['2027-07-13', '2027-07-20'].map((date) =>
      buildOccurrence(date, { scheduleStatus: 'canceled' }),
    )

    expect(runSearch({ events }, { text: 'story' })).toMatchObject([{ firstDate: '2027-07-13' }])
  })

  it('appears with a later date when only that date matches', () => {
    const events = [
      buildOccurrence('2027-07-13'),
      buildOccurrence('2027-07-20', { title: 'Pirate Story Time' }),
    ]

    expect(runSearch({ events }, { text: 'pirate' })).toMatchObject([{ firstDate: '2027-07-20' }])
  })
})

it('lists an event that is in two months once', () => {
  const event = buildEvent({ lastDate: '2027-08-05' })
  const calendar = ['2027-07', '2027-08'].map((month) => ({ month, events: [{ ...event }] }))

  expect(runSearch({ calendar }, { text: 'concert' })).toEqual([event])
})

it('ranks a title above a place, and a place above a description', () => {
  const events = [
    buildEvent({ title: 'Bird Walk', description: 'Meet at the lighthouse.' }),
    buildEvent({ title: 'Sunset Yoga', place: 'Lighthouse Beach' }),
    buildEvent({ title: 'Lighthouse Tour' }),
  ]

  expect(runSearch({ events }, { text: 'lighthouse' }).map(({ title }) => title)).toEqual([
    'Lighthouse Tour',
    'Sunset Yoga',
    'Bird Walk',
  ])
})

it('lists the section with the best match first', () => {
  const content = {
    weekends: [buildWeekend({ title: 'Harbor Fest', description: 'Rain or shine.' })],
    guides: [buildGuide({ title: 'Rainy days' })],
  }

  expect(runSearch(content, { text: 'rain' }).map(({ title }) => title)).toEqual([
    'Rainy days',
    'Harbor Fest',
  ])
})
