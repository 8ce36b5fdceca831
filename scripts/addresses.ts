import getPort from 'get-port'
import { lanNetwork } from 'lan-network'

export const LOOPBACK_HOST = '127.0.0.1'
const MAX_PORT = 65535

/** Returns the IPv4 address that the dev servers listen on. */
export async function getHost(isLan: boolean): Promise<string> {
  if (!isLan) return LOOPBACK_HOST
  const { address, internal } = await lanNetwork()
  if (internal) throw new Error('No LAN address was found. Connect to a network, or omit --lan.')
  return address
}

export function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName]
  const port = value ? Number(value) : defaultPort
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${variableName}=${value} is not a port. Use a number from 1 to ${MAX_PORT}.`)
  }
  return port
}

/** Like `readPort`, but rejects when another process listens on the port. */
export async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = readPort(variableName, defaultPort)
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Stop its process, or set ${variableName}.`)
  }
  return port
}
