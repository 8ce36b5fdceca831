// Starts the in-memory server and the app's dev entry.

import { parseArgs } from 'node:util'

import { getHost, readFreePort } from './addresses'
import { prepareMetroCommand } from './metro'
import { exitWithError, runCommands } from './processes'

async function startDevServers(): Promise<void> {
  const { values: options } = parseArgs({ options: { lan: { type: 'boolean', default: false } } })
  const host = await getHost(options.lan)
  const apiPort = await readFreePort('API_PORT', 8000)
  const apiUrl = `http://${host}:${apiPort}`
  const metroCommand = await prepareMetroCommand({ host, apiUrl, hasSocket: false })

  console.log(`App:        ${metroCommand.url}`)
  await runCommands([
    { command: `tsx server/main.ts --host=${host} --port=${apiPort}`, cwd: metroCommand.cwd },
    metroCommand,
  ])
}

startDevServers().catch(exitWithError)
