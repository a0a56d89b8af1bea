import { existsSync } from 'node:fs'
import { StartupError } from './startup-error'

/** Reads `.env`, calls `start`, and stops its result on SIGINT or SIGTERM. A `StartupError` prints as one line. */
export const runProcess = async (start: () => Promise<{ stop: () => Promise<void> }>): Promise<void> => {
  if (existsSync('.env')) {
    process.loadEnvFile()
  }
  try {
    const { stop } = await start()
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
    await stop()
    process.exit(0)
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error)
    process.exit(1)
  }
}
