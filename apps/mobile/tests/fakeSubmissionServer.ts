import { randomUUID } from 'node:crypto'

import { mockApi } from './mockApi'

/**
 * Serves the submission routes, idempotent by id like the API. A test can replace `handlePost`,
 * and can modify the entries of `submissions` to act as the editor.
 */
export function mockSubmissionServer() {
  const submissions = []
  const server = { submissions, storeSubmission, handlePost: storeSubmission }

  function storeSubmission(body) {
    if (!submissions.some(({ id }) => id === body.id)) {
      const createdAt = new Date().toISOString()
      submissions.push({
        ...body,
        status: 'sent',
        reviewNote: null,
        recordId: randomUUID(),
        createdAt,
      })
    }
    return [201, submissions.find(({ id }) => id === body.id)]
  }

  mockApi.onPost('/submissions').reply(({ data }) => server.handlePost(JSON.parse(data)))
  mockApi.onGet(/^\/submissions\//).reply(({ url }) => {
    const submission = submissions.find(({ id }) => url.endsWith(id))
    return submission ? [200, submission] : [404, { message: 'Not Found' }]
  })
  return server
}
