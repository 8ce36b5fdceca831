export const TIMED_ENTRY = {
  title: 'Lantern Night',
  location: 'Tabernacle, Oak Bluffs, MA',
  notes: 'Bring a lantern.',
  period: {
    allDay: false,
    startsAt: new Date('2027-08-18T19:00:00-04:00'),
    endsAt: new Date('2027-08-18T21:00:00-04:00'),
  },
}

export const ALL_DAY_ENTRY = {
  title: 'Agricultural Fair',
  location: 'West Tisbury, MA',
  notes: '',
  period: { allDay: true, firstDate: '2027-08-19', lastDate: '2027-08-22' },
}
