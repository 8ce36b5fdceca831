import path from 'node:path'

import { LOOPBACK_HOST, readFreePort } from './addresses'
import type { Command } from './processes'

interface MetroOptions {
  host: string
  apiUrl: string
  /** Whether the server at `apiUrl` accepts Socket.IO connections. */
  hasSocket: boolean
}

interface MetroCommand extends Command {
  /** The address of the browser preview. */
  url: string
}

/** Returns the command that serves the app's dev entry. Rejects when METRO_PORT is in use. */
export async function prepareMetroCommand({
  host,
  apiUrl,
  hasSocket,
}: MetroOptions): Promise<MetroCommand> {
  const port = await readFreePort('METRO_PORT', 8081)
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan'
  return {
    command: `expo start --web --port ${port} ${hostFlag}`,
    cwd: path.join(__dirname, '../apps/mobile/dev'),
    env: {
      EXPO_OFFLINE: '1',
      BROWSER: 'none',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_NO_SOCKET: hasSocket ? '' : '1',
    },
    url: `http://${host}:${port}`,
  }
}
