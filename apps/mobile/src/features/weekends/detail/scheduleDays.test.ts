import { buildScheduleItem } from '@tests/factories'

import { groupScheduleByDay } from './scheduleDays'

it('returns each day once, in date order', () => {
  const schedule = ['2027-08-14', '2027-08-12', '2027-08-14'].map((day) =>
    buildScheduleItem({ day }),
  )

  expect(groupScheduleByDay(schedule).map(({ date }) => date)).toEqual(['2027-08-12', '2027-08-14'])
})

it('sorts items by time, untimed first', () => {
  const schedule = ['19:00', null, '09:30'].map((time) => buildScheduleItem({ time }))

  const [day] = groupScheduleByDay(schedule)

  expect(day.items.map(({ time }) => time)).toEqual([null, '09:30', '19:00'])
})
