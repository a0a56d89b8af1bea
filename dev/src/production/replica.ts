import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { findFreePort, waitUntil } from '../testing'

const SERVER_ENTRY_POINT = fileURLToPath(new URL('../../../backend/dist/index.js', import.meta.url))
const START_TIMEOUT_MS = 120_000

/** One server process. */
export interface Replica {
  url: string
  /** What the process has printed so far. */
  getOutput: () => string
  getResidentBytes: () => Promise<number>
  /** The child processes that run imports, and render PDFs and images. */
  listWorkers: () => Promise<{ pid: number; residentBytes: number }[]>
  /** Resolves to the exit code, which is null after a fatal signal. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

export interface ReplicaOptions {
  environment: Record<string, string>
  workingDirectory: string
  /** The default is a free port. */
  port?: number
  /** The arguments of `node`. The default is the production build. */
  nodeArguments?: string[]
}

/** The pages of Node's own binary, which all the processes share, count once per worker. */
export const getWorkerResidentBytes = async ({ listWorkers }: Replica): Promise<number> =>
  (await listWorkers()).reduce((sum, { residentBytes }) => sum + residentBytes, 0)

/** Starts a process on loopback, and waits until it answers `GET /api/health`. */
export const startReplica = async ({
  environment,
  workingDirectory,
  port: fixedPort,
  nodeArguments = [SERVER_ENTRY_POINT],
}: ReplicaOptions): Promise<Replica> => {
  const port = fixedPort ?? (await findFreePort())
  const url = `http://127.0.0.1:${port}`
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: {
      PATH: process.env.PATH,
      PGPASSWORD: process.env.PGPASSWORD,
      PUBLIC_URL: url,
      ...environment,
      PORT: String(port),
    },
  })
  const exit = once(child, 'exit')
  let output = ''
  child.stdout.on('data', (chunk) => (output += chunk))
  child.stderr.on('data', (chunk) => (output += chunk))

  const stop: Replica['stop'] = async (signal) => {
    child.kill(signal)
    return (await exit)[0]
  }
  const isHealthy = async (): Promise<boolean | undefined> => {
    if (child.exitCode !== null) {
      throw new Error(`server process exited with code ${child.exitCode}: ${output}`)
    }
    return (await fetch(`${url}/api/health`).catch(() => null))?.ok
  }
  await waitUntil(`a server at ${url}`, isHealthy, START_TIMEOUT_MS).catch(async (error: unknown) => {
    await stop('SIGKILL')
    throw error
  })

  return {
    url,
    stop,
    getOutput: () => output,
    listWorkers: async () => {
      const { stdout } = await promisify(execFile)('ps', ['-A', '-o', 'ppid=,pid=,rss='])
      return stdout.split('\n').flatMap((line) => {
        const [parentPid, pid = 0, kilobytes = 0] = line.trim().split(/ +/).map(Number)
        return parentPid === child.pid ? { pid, residentBytes: 1024 * kilobytes } : []
      })
    },
    getResidentBytes: async () =>
      1024 * Number((await promisify(execFile)('ps', ['-o', 'rss=', '-p', String(child.pid)])).stdout),
  }
}
