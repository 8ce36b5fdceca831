import { computeDayStripLayout } from './dayStripLayout'

it('shows a week between the margins of a 390 pt pane', () => {
  expect(computeDayStripLayout(390)).toEqual({ daysPerPage: 7, columnWidth: 53 })
})

it('shows six days where seven columns would be narrower than 44 pt', () => {
  expect(computeDayStripLayout(320)).toEqual({ daysPerPage: 6, columnWidth: 49.6 })
})
