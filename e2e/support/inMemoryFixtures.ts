import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

import TEST_LOGIN from '../../apps/api/dev/test_login.json'
import { test as base, expect } from './fixtures'

const DEV_DIRECTORY = path.join(__dirname, '../../apps/mobile/dev')

/** Replaces Flask with the server of `npm run dev:in-memory`. */
export const test = base.extend({
  serverUrl: [
    async ({}, use) => {
      const server = spawn(process.execPath, ['--import=tsx', 'server/main.ts', '--port=0'], {
        cwd: DEV_DIRECTORY,
        stdio: ['ignore', 'pipe', 'inherit'],
      })
      const exit = once(server, 'exit')
      const [output] = await Promise.race([once(server.stdout, 'data'), exit])
      expect(server.exitCode, 'exit code of server/main.ts').toBeNull()
      await use(String(output).match(/http:\S+/)[0])
      server.kill()
      await exit
    },
    { scope: 'worker' },
  ],

  api: ({}, use) => use({ editor: TEST_LOGIN }),

  // The preview calls the API at its own origin, and this server has no static files.
  async page({ page }, use) {
    await page.route('**', servePreviewFile)
    await use(page)
  },
})

function servePreviewFile(route, request) {
  if (request.resourceType() === 'xhr') return route.continue()
  const { pathname } = new URL(request.url())
  const filePath = path.extname(pathname) ? decodeURIComponent(pathname) : 'index.html'
  return route.fulfill({ path: path.join(DEV_DIRECTORY, 'dist', filePath) })
}
