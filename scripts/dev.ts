// Starts the Flask server and the app's dev entry.

import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { getHost, readPort } from './addresses'
import { prepareMetroCommand } from './metro'
import { exitWithError, runCommands } from './processes'

const API_DIRECTORY = path.join(__dirname, '../apps/api')
const PYTHON_PATH = '.venv/bin/python'

async function startDevServers(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      empty: { type: 'boolean', default: false },
    },
  })
  if (!existsSync(path.join(API_DIRECTORY, PYTHON_PATH))) {
    throw new Error(
      'apps/api/.venv is missing. Run: python3 -m venv apps/api/.venv && ' +
        'apps/api/.venv/bin/pip install -r apps/api/requirements-dev.txt',
    )
  }

  const host = await getHost(options.lan)
  const apiPort = readPort('API_PORT', 8000)
  const apiUrl = `http://${host}:${apiPort}`
  const metroCommand = await prepareMetroCommand({ host, apiUrl, hasSocket: true })
  const apiArguments = ['-m', 'dev', `--host=${host}`, `--port=${apiPort}`]
  if (options.empty) apiArguments.push('--empty')

  // Setup runs before Metro starts, so that its error message is the only output of a failure.
  const setup = spawnSync(PYTHON_PATH, [...apiArguments, '--setup-only'], {
    cwd: API_DIRECTORY,
    stdio: 'inherit',
  })
  if (setup.status !== 0) process.exit(1)

  console.log(`App:        ${metroCommand.url}`)
  await runCommands([
    { command: [PYTHON_PATH, ...apiArguments].join(' '), cwd: API_DIRECTORY },
    metroCommand,
  ])
}

startDevServers().catch(exitWithError)
