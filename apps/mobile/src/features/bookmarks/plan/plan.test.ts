import { buildEventSnapshot, buildWeekendSnapshot } from '@tests/snapshotFactories'

import { createBookmark } from '../bookmarks'
import { buildPlan, findOverlaps } from './plan'

function buildPlanAt(timestamp, snapshots) {
  return buildPlan(snapshots.map(createBookmark), Date.parse(timestamp), timestamp.slice(0, 10))
}

function listTitles(bookmarks) {
  return bookmarks.map(({ current }) => current.title)
}

function listTitlesByDate({ days }) {
  return days.map(({ date, bookmarks }) => [date, listTitles(bookmarks)])
}

describe('buildPlan', () => {
  it('groups bookmarks by island date, in time order', () => {
    const plan = buildPlanAt('2027-07-10T10:00:00-04:00', [
      buildEventSnapshot({ title: 'Late show', startsAt: '2027-07-12T23:00:00-04:00' }),
      buildEventSnapshot({ title: 'Market', startsAt: '2027-07-12T09:00:00-04:00' }),
      buildEventSnapshot({ title: 'Concert', startsAt: '2027-07-11T19:00:00-04:00' }),
    ])

    expect(listTitlesByDate(plan)).toEqual([
      ['2027-07-11', ['Concert']],
      ['2027-07-12', ['Market', 'Late show']],
    ])
  })

  it('lists a weekend on its first day and above the events of its other days', () => {
    const plan = buildPlanAt('2027-07-10T10:00:00-04:00', [
      buildEventSnapshot({ title: 'Concert', startsAt: '2027-08-14T19:00:00-04:00' }),
      buildWeekendSnapshot({ title: 'Fair', startDate: '2027-08-12', endDate: '2027-08-15' }),
    ])

    expect(listTitlesByDate(plan)).toEqual([
      ['2027-08-12', ['Fair']],
      ['2027-08-14', ['Fair', 'Concert']],
    ])
  })

  it('lists a canceled weekend on its first day only', () => {
    const plan = buildPlanAt('2027-07-10T10:00:00-04:00', [
      buildEventSnapshot({ title: 'Concert', startsAt: '2027-08-14T19:00:00-04:00' }),
      buildWeekendSnapshot({
        title: 'Fair',
        startDate: '2027-08-12',
        endDate: '2027-08-15',
        scheduleStatus: 'canceled',
      }),
    ])

    expect(listTitlesByDate(plan)).toEqual([
      ['2027-08-12', ['Fair']],
      ['2027-08-14', ['Concert']],
    ])
  })

  it('lists a running multi-day event under today, after the day’s own events', () => {
    const plan = buildPlanAt('2027-07-10T10:00:00-04:00', [
      buildEventSnapshot({
        title: 'Exhibit',
        startsAt: '2027-06-01T10:00:00-04:00',
        endsAt: '2027-09-01T17:00:00-04:00',
        lastDate: '2027-09-01',
      }),
      buildEventSnapshot({ title: 'Concert', startsAt: '2027-07-10T19:00:00-04:00' }),
    ])

    expect(listTitlesByDate(plan)).toEqual([['2027-07-10', ['Concert', 'Exhibit']]])
  })

  it('lists an event under today while it runs past midnight', () => {
    const plan = buildPlanAt('2027-07-11T00:30:00-04:00', [
      buildEventSnapshot({ title: 'Dance', endsAt: '2027-07-11T01:00:00-04:00' }),
    ])

    expect(listTitlesByDate(plan)).toEqual([['2027-07-11', ['Dance']]])
  })

  it('lists the bookmarks of earlier days as past, most recent first', () => {
    const plan = buildPlanAt('2027-07-10T10:00:00-04:00', [
      buildEventSnapshot({ title: 'Parade', startsAt: '2027-07-04T17:00:00-04:00' }),
      buildEventSnapshot({ title: 'Talk', startsAt: '2027-07-09T17:00:00-04:00' }),
      buildEventSnapshot({ title: 'Yoga', startsAt: '2027-07-10T07:00:00-04:00' }),
    ])

    expect(listTitles(plan.past)).toEqual(['Talk', 'Parade'])
  })
})

describe('findOverlaps', () => {
  const concert = buildEventSnapshot({
    startsAt: '2027-07-10T19:00:00-04:00',
    endsAt: '2027-07-10T21:00:00-04:00',
  })

  it.each([
    ['starts before the end', { startsAt: '2027-07-10T20:59:00-04:00' }],
    ['has no end and starts under an hour earlier', { startsAt: '2027-07-10T18:30:00-04:00' }],
  ])('includes an event that %s', (_name, fields) => {
    const other = buildEventSnapshot(fields)

    expect(findOverlaps(concert, [concert, other].map(createBookmark))).toEqual([other])
  })

  it.each([
    ['starts at the end', { startsAt: '2027-07-10T21:00:00-04:00' }],
    ['is canceled', { scheduleStatus: 'canceled' }],
    [
      'lasts all day',
      { allDay: true, startsAt: '2027-07-10T00:00:00-04:00', endsAt: '2027-07-11T00:00:00-04:00' },
    ],
  ])('excludes an event that %s', (_name, fields) => {
    const other = buildEventSnapshot(fields)

    expect(findOverlaps(concert, [concert, other].map(createBookmark))).toEqual([])
  })
})
