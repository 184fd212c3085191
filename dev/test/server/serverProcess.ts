import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'

const SERVER_DIRECTORY = path.join(__dirname, '../../../server')

export interface TestServerOptions {
  /** Also runs a Celery worker. */
  hasWorker?: boolean
  /** The number of gunicorn processes. The default is 1. */
  apiProcessCount?: number
  /** Additional server settings. */
  environment?: Record<string, string>
}

interface ServerAddresses {
  url: string
  environment: Record<
    'DATABASE_URL' | 'REDIS_URL' | 'REDIS_NAMESPACE' | 'SECRET_KEY' | 'MEDIA_DIRECTORY',
    string
  >
}

export async function startServerProcess({ hasWorker, apiProcessCount = 1, environment }: TestServerOptions) {
  const child = spawn('poetry', ['run', 'python', '-m', 'dev.testing', ...(hasWorker ? ['--worker'] : [])], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, WEB_CONCURRENCY: String(apiProcessCount), ...environment },
    // The server cleans up when its standard input closes, so it must outlive a killed test process.
    detached: true,
  })
  const closeEvent = once(child, 'close')
  let log = ''
  child.stderr.setEncoding('utf8').on('data', text => (log += text))

  const firstLine = await Promise.race([
    once(createInterface(child.stdout), 'line').then(([line]) => line as string),
    closeEvent.then(() => undefined),
  ])
  if (firstLine === undefined) {
    throw new Error(`The test server exited with code ${child.exitCode}:\n${log}`)
  }

  return {
    ...(JSON.parse(firstLine) as ServerAddresses),
    /** Returns the output of the API and the worker. */
    getLog: () => log,
    async stopProcess() {
      child.stdin.end()
      await closeEvent
    },
  }
}
