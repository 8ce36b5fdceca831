import { concurrently } from 'concurrently'

export interface Command {
  command: string
  cwd: string
  env?: Record<string, string>
}

/** Runs `commands` until one exits or this process receives a signal, then stops all of them. */
export async function runCommands(commands: Command[]): Promise<void> {
  // raw: Expo shows its keyboard shortcuts only when it inherits the terminal.
  const { result } = concurrently(commands, { raw: true, killOthersOn: ['success', 'failure'] })
  try {
    await result
  } catch {
    // The failed command has already written its own error to the terminal.
    process.exitCode = 1
  }
}

export function exitWithError(error: Error): never {
  console.error(`Error: ${error.message}`)
  process.exit(1)
}
