import { renderRouter, screen } from 'expo-router/testing-library'

import { AppProviders } from '@/features/shell/AppProviders'

import { flushPendingWork, PHONE_WINDOW, resizeWindow } from './actions'
import { createFakeServices } from './fakeServices'
import { mockApi, mockPublicContent } from './mockApi'

/**
 * Renders the whole app at `url` and waits for its first requests. The remaining options are the
 * API's content: `events`, `weekends`, `guides`, `sponsors`, `venues`, `holidays` and `config`.
 */
export async function renderApp(
  url,
  { services = createFakeServices(), window = PHONE_WINDOW, ...contentOverrides } = {},
) {
  const content = mockPublicContent(contentOverrides)
  resizeWindow(window)
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  })
  await flushPendingWork()
  return { services, content }
}

/** Ends the app and starts it again. Only storage survives. */
export function restartApp(url, options) {
  screen.unmount()
  mockApi.resetHistory()
  return renderApp(url, options)
}
