import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

import { test as base, expect } from '@playwright/test'

import { createApiDriver } from './apiDriver'
import { createAppDriver } from './appDriver'

/** A Saturday, 10 AM on the island. The server's clock and the browser's both start here. */
const START_TIME = '2027-07-10T10:00:00-04:00'

const API_DIRECTORY = path.join(__dirname, '../../apps/api')
const PREVIEW_DIRECTORY = path.join(__dirname, '../../apps/mobile/dev/dist')

/** Each worker has its own Flask server and database, which is emptied before each test. */
export const test = base.extend({
  fontScale: [1, { option: true }],
  screenshotDirectory: [null, { option: true }],
  // A live update refetches after a random delay, which would race with a test's next step.
  isSocketEnabled: [false, { option: true }],

  serverUrl: [
    async ({}, use) => {
      const { default: getPort } = await import('get-port')
      const port = await getPort({ host: '127.0.0.1' })
      const server = spawn(
        '.venv/bin/python',
        ['-m', 'tests.e2e_server', String(port), PREVIEW_DIRECTORY, START_TIME],
        {
          cwd: API_DIRECTORY,
          stdio: ['pipe', 'pipe', 'inherit'],
        },
      )
      const exit = once(server, 'exit')
      await Promise.race([once(server.stdout, 'data'), exit])
      expect(server.exitCode, 'exit code of tests.e2e_server').toBeNull()
      await use(`http://127.0.0.1:${port}`)
      server.stdin.end()
      await exit
    },
    { scope: 'worker' },
  ],

  baseURL: ({ serverUrl }, use) => use(serverUrl),

  api: [
    async ({ request }, use) => {
      await request.post('/test/reset', { failOnStatusCode: true })
      await use(await createApiDriver(request))
    },
    { auto: true },
  ],

  async app({ page, api, fontScale, isSocketEnabled }, use) {
    const uncaughtErrors = []
    page.on('pageerror', (error) => uncaughtErrors.push(error))
    if (!isSocketEnabled) await page.routeWebSocket(/socket\.io/, () => {})
    await page.clock.install({ time: START_TIME })
    await use(createAppDriver({ page, accessToken: api.editor.accessToken, fontScale }))
    expect(uncaughtErrors).toEqual([])
  },
})

export { expect }
