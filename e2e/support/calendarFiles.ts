// Files for the browser's file chooser.
import ICAL from 'ical.js'

const ACTIVITIES = [
  'Sunset Concert',
  'Story Time',
  'Bird Walk',
  'Artisans’ Fair',
  'Contra Dance',
  'Author Talk',
  'Film Night',
  'Pottery Class',
  'Chowder Supper',
  'Open Mic',
  'Beach Yoga',
  'Gallery Stroll',
  'Knot Workshop',
  'Jazz Trio',
  'Puppet Show',
  'Plant Sale',
  'History Tour',
  'Chess Club',
  'Sea Shanties',
  'Stargazing',
  'Book Swap',
  'Kite Making',
  'Poetry Hour',
  'Trivia Night',
  'Oyster Tasting',
]
const LOCATIONS = [
  ['Ocean Park', 'Oak Bluffs'],
  ['Memorial Wharf', 'Edgartown'],
  ['Owen Park', 'Vineyard Haven'],
  ['Grange Hall', 'West Tisbury'],
  ['Dutcher Dock', 'Menemsha'],
  ['Old Town Hall', 'Aquinnah'],
]

/** 150 distinct events from July 12 to July 18, 2027. */
export function buildJulyWeekEvents() {
  return ACTIVITIES.flatMap((activity) =>
    LOCATIONS.map(([place, town]) => ({
      summary: `${activity} at ${place}`,
      location: `${place}, ${town}`,
    })),
  ).map((event, index) => ({
    ...event,
    uid: `${index}@venues.example.com`,
    start: `2027-07-${12 + (index % 7)}T${10 + (index % 11)}:00:00`,
  }))
}

/** Each event's `start` is in island time. */
export function buildCalendarFile(name, events) {
  const calendar = new ICAL.Component('vcalendar')
  calendar.addPropertyWithValue('version', '2.0')
  for (const { start, ...properties } of events) {
    const startDate = ICAL.Time.fromDateTimeString(start)
    calendar.addSubcomponent(
      Object.assign(new ICAL.Event(), { ...properties, startDate }).component,
    )
  }
  return { name, mimeType: 'text/calendar', buffer: Buffer.from(calendar.toString()) }
}

export function buildCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) }
}
