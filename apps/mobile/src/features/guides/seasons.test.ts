import { buildGuide } from '@tests/factories'

import { getSeason, sortGuidesBySeason } from './seasons'

it.each([
  ['2027-02-28', 'winter'],
  ['2027-03-01', 'spring'],
  ['2027-06-01', 'summer'],
  ['2027-09-01', 'fall'],
  ['2027-12-01', 'winter'],
])('assigns %s to %s', (date, expectedSeason) => {
  expect(getSeason(date)).toBe(expectedSeason)
})

it.each(['summer', 'winter'])('sorts %s guides by most recent update in July', (season) => {
  const guides = [
    buildGuide({ title: 'Older', seasons: [season], updatedAt: '2027-05-01T12:00:00-04:00' }),
    buildGuide({ title: 'Newer', seasons: [season], updatedAt: '2027-06-01T12:00:00-04:00' }),
  ]

  expect(sortGuidesBySeason(guides, '2027-07-10')).toMatchObject([
    { title: 'Newer' },
    { title: 'Older' },
  ])
})
