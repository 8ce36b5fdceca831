import { formatCountdown, formatRelativeStart } from './countdown'

describe('formatCountdown', () => {
  it.each([
    ['counts calendar days', '2027-07-10T10:00:00-04:00', '33 days to go'],
    ['uses the island date after midnight UTC', '2027-07-10T23:59:00-04:00', '33 days to go'],
    ['uses the island date before device midnight', '2027-07-11T00:00:00-04:00', '32 days to go'],
    ['counts days at exactly 48 hours', '2027-08-10T00:00:00-04:00', '2 days to go'],
    ['rounds hours up under 48 hours', '2027-08-10T00:01:00-04:00', '48 hours to go'],
    ['uses the singular in the last hour', '2027-08-11T23:59:00-04:00', '1 hour to go'],
    ['is in progress from island midnight', '2027-08-12T00:00:00-04:00', 'Happening now'],
    ['is in progress after startDate', '2027-08-15T23:59:00-04:00', 'Happening now'],
  ])('%s', (_name, timestamp, expected) => {
    expect(formatCountdown('2027-08-12', Date.parse(timestamp))).toBe(expected)
  })

  it('includes the repeated hour at the end of DST', () => {
    const now = Date.parse('2027-11-07T00:00:00-04:00')

    expect(formatCountdown('2027-11-08', now)).toBe('25 hours to go')
  })
})

describe('formatRelativeStart', () => {
  it.each([
    ['2027-08-12', 'In 33 days'],
    ['2027-07-11', 'Tomorrow'],
    ['2027-07-10', 'Happening now'],
  ])('formats startDate %s as "%s" on July 10', (startDate, expected) => {
    expect(formatRelativeStart(startDate, '2027-07-10')).toBe(expected)
  })
})
