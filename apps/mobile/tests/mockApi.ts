import MockAdapter from 'axios-mock-adapter'

import { client } from '@/api/generated/client.gen'

import { buildConfig } from './factories'

/** Answers the app's requests. The earliest matching handler wins, so register yours before `renderApp`. */
export const mockApi = new MockAdapter(client.instance)

/** Serves the public routes from the returned object, which a test can modify. */
export function mockPublicContent(overrides) {
  const content = {
    config: buildConfig(),
    events: [],
    weekends: [],
    guides: [],
    sponsors: [],
    venues: [],
    holidays: [],
    ...overrides,
  }

  for (const name of ['config', 'weekends', 'guides', 'sponsors', 'venues', 'holidays']) {
    mockApi.onGet(new RegExp(`^/${name}`)).reply(() => [200, content[name]])
  }
  mockApi.onGet(/^\/events\?/).reply(({ url }) => {
    const { from, to } = Object.fromEntries(new URLSearchParams(url.split('?')[1]))
    const events = content.events.filter((event) => event.firstDate <= to && event.lastDate >= from)
    return [200, events.sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt))]
  })
  mockApi.onGet(/^\/events\//).reply(({ url }) => {
    const event = content.events.find(({ id }) => url.endsWith(id))
    return event ? [200, event] : [404, { message: 'This event is no longer listed.' }]
  })
  mockApi.onPost(/^\/analytics/).reply(204)
  return content
}

/** Returns the parsed JSON bodies of the `method` requests whose URL starts with `urlPrefix`. */
export function getRequestBodies(method, urlPrefix) {
  return mockApi.history[method]
    .filter(({ url }) => url.startsWith(urlPrefix))
    .map(({ data }) => JSON.parse(data))
}
