import {
  buildEvent,
  buildGuide,
  buildGuidePlace,
  buildScheduleItem,
  buildWeekend,
} from '@tests/factories'
import { runSearch } from '@tests/runSearch'

describe('words', () => {
  it.each([
    ['HARBOR', 'Harbor Band Concert'],
    ['cafe', 'Café Night'],
    ['Café', 'Cafe Night'],
    ['dvorak', 'Dvořák by Candlelight'],
    ['farmers market', 'Farmers’ Market'],
    ["farmer's market", 'Farmers’ Market'],
    ['  market farm', 'Farmers’ Market'],
    ['concerts', 'Harbor Band Concert'],
    ['salt and light', 'Salt & Light'],
    ['5k', 'Chilmark 5K'],
    ['the', 'Theater Night'],
    ['(jazz*', 'Jazz Trio'],
  ])('"%s" finds "%s"', (text, title) => {
    expect(runSearch({ events: [buildEvent({ title })] }, { text })).toHaveLength(1)
  })

  it.each([
    ['art', 'Beach Party'],
    ['jazz brunch', 'Jazz Trio'],
    ['5k', 'Island 25K'],
    ['blues', 'Blueberry Picking'],
  ])('"%s" does not find "%s"', (text, title) => {
    expect(runSearch({ events: [buildEvent({ title })] }, { text })).toEqual([])
  })

  it('finds nothing for text without a word', () => {
    expect(runSearch({ events: [buildEvent()] }, { text: '?!' })).toEqual([])
  })
})

describe('fields', () => {
  it.each([
    ['an event’s place', { events: [buildEvent({ place: 'Market Square' })] }],
    ['an event’s category', { events: [buildEvent({ category: 'market' })] }],
    ['an event’s description', { events: [buildEvent({ description: 'By the market.' })] }],
    [
      'a weekend’s schedule',
      { weekends: [buildWeekend({ schedule: [buildScheduleItem({ title: 'Market' })] })] },
    ],
    ['a guide’s body', { guides: [buildGuide({ bodyMarkdown: 'Try the **market**.' })] }],
    [
      'a guide’s places',
      { guides: [buildGuide({ places: [buildGuidePlace({ name: 'Fish Market' })] })] },
    ],
  ])('searches %s', (_fieldName, content) => {
    expect(runSearch(content, { text: 'market' })).toHaveLength(1)
  })

  it('ignores the URL of a link', () => {
    const guides = [buildGuide({ bodyMarkdown: 'See [the times](https://example.com/market).' })]

    expect(runSearch({ guides }, { text: 'market' })).toEqual([])
  })

  it('matches the word "free" only to a price that is free for everyone', () => {
    const events = ['$25, under 12 free', 'No cover'].map((priceText) => buildEvent({ priceText }))

    expect(runSearch({ events }, { text: 'free' })).toMatchObject([{ priceText: 'No cover' }])
  })
})

describe('towns and villages', () => {
  const content = {
    events: [
      buildEvent({ title: 'Lobster Supper', town: 'chilmark' }),
      buildEvent({ title: 'Sunset Jazz', town: 'chilmark', place: 'Menemsha Beach' }),
      buildEvent({ title: 'Jazz Brunch', town: 'oakBluffs' }),
      buildEvent({ title: 'Street Fair', town: 'vineyardHaven' }),
      buildEvent({ title: 'Farm Tour', town: 'westTisbury' }),
      buildEvent({ title: 'Cliff Walk', town: 'aquinnah' }),
    ],
    townAliases: [
      { alias: 'Menemsha', town: 'chilmark' },
      { alias: 'Farm Neck', town: 'oakBluffs' },
      { alias: 'Tisbury', town: 'vineyardHaven' },
      { alias: 'Lambert’s Cove', town: 'westTisbury' },
      { alias: 'Lobsterville', town: 'aquinnah' },
    ],
  }

  it.each([
    ['chilm', ['Lobster Supper', 'Sunset Jazz']],
    ['Menemsha', ['Sunset Jazz', 'Lobster Supper']],
    ['supper in menemsha', ['Lobster Supper']],
    ['jazz oak bluffs', ['Jazz Brunch']],
    ['lamberts cove', ['Farm Tour']],
    ['tisbury', ['Street Fair']],
    ['west tisbury', ['Farm Tour']],
    ['farm', ['Farm Tour']],
    ['lobster', ['Lobster Supper']],
    ['lobsterv', ['Cliff Walk']],
  ])('"%s" finds %j', (text, expectedTitles) => {
    expect(runSearch(content, { text }).map(({ title }) => title)).toEqual(expectedTitles)
  })

  it('keeps date order when the query is only a town’s name', () => {
    const events = ['Jazz Brunch', 'Oak Bluffs Fireworks'].map((title) =>
      buildEvent({ title, town: 'oakBluffs' }),
    )

    expect(runSearch({ events }, { text: 'Oak Bluffs' })).toEqual(events)
  })
})
