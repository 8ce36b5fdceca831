import { renderRouter } from 'expo-router/testing-library'

import { AppProviders } from '@/features/shell/AppProviders'

import { flushPendingWork } from './actions'
import { createFakeServices } from './fakeServices'

/** Renders `element` as the only screen, inside the app's providers. */
export async function renderComponent(element) {
  const services = createFakeServices()
  renderRouter({ index: () => <AppProviders services={services}>{element}</AppProviders> })
  await flushPendingWork()
  return { services }
}
