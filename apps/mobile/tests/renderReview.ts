import { createFakeServices } from './fakeServices'
import { mockApi } from './mockApi'
import { renderApp } from './renderApp'

/** The `updatedAt` of every decision. */
export const DECIDED_AT = '2027-07-10T10:00:01-04:00'

const STATUS_BY_ACTION = { approve: 'approved', reject: 'rejected', reopen: 'pending' }

/** Renders the queue for a signed-in editor. A test can replace the returned `queue.items`. */
export async function renderReview(items, { url = '/editor/review', ...options } = {}) {
  const queue = { items }
  const statusesById = new Map()
  const isPending = ({ id }) => (statusesById.get(id) ?? 'pending') === 'pending'

  function decideItem(id, action) {
    statusesById.set(id, STATUS_BY_ACTION[action])
    return { id, status: STATUS_BY_ACTION[action], updatedAt: DECIDED_AT }
  }

  mockApi.onGet('/review').reply(() => [200, queue.items.filter(isPending)])
  mockApi.onPost(/^\/review\/\w+$/).reply((request) => {
    const action = request.url.split('/')[2]
    return [200, JSON.parse(request.data).items.map(({ id }) => decideItem(id, action))]
  })
  mockApi.onPost(/^\/review\/.+\/\w+$/).reply((request) => {
    const [id, action] = request.url.split('/').slice(2)
    return [200, decideItem(id, action)]
  })

  const services = createFakeServices({ token: 'token' })
  await renderApp(url, { services, ...options })
  return { services, queue }
}
