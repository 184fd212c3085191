import { userInfo } from 'node:os'
import axios, { type AxiosError, type AxiosInstance } from 'axios'
import { defaults, Pool, types } from 'pg'
import { createFactories, type Fields, type Row, type TestUser } from './factories'
import { startServerProcess, type TestServerOptions } from './serverProcess'

// libpq defaults to the operating system's user. pg reads only the USER variable, which may be unset.
defaults.user = userInfo().username
types.setTypeParser(types.builtins.DATE, String)

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** Returns a client whose errors name the request and contain the response body. */
function createHttpClient(baseURL: string, headers: Record<string, string> = {}): AxiosInstance {
  const http = axios.create({ baseURL, headers, adapter: 'fetch', env: { FormData } })
  http.interceptors.response.use(undefined, (error: AxiosError) => {
    error.message += ` (${error.config?.method} ${error.config?.url}): ${JSON.stringify(error.response?.data)}`
    throw error
  })
  return http
}

/** Starts the real server on a free port, with an empty database of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { stopProcess, ...serverProcess } = await startServerProcess(options)
  const http = createHttpClient(serverProcess.url)
  const pool = new Pool({ connectionString: serverProcess.environment.DATABASE_URL })

  /** Calls a function of server/dev/testing/commands.py. */
  async function runCommand<Result = void>(name: string, ...commandArguments: unknown[]): Promise<Result> {
    return (await http.post<Result>(`/__test__/${name}`, commandArguments)).data
  }

  /** `tableName` is the PostgreSQL name. The keys of `rows` are column names in camelCase. */
  const insertRows = (tableName: string, rows: Fields[]) => runCommand<Row[]>('insert_rows', tableName, rows)
  const resetData = () => runCommand('reset_data')

  async function stop() {
    await pool.end()
    await stopProcess()
  }

  // The first request completes after the migrations have run.
  await resetData().catch(async () => {
    await stop()
    throw new Error(`The test server failed to start:\n${serverProcess.getLog()}`)
  })

  return {
    ...serverProcess,
    ...createFactories(insertRows),
    insertRows,
    resetData,
    runCommand,
    stop,
    /** Sends the socket's `sync` event to every device. The factories send none. */
    broadcastSyncEvent: (scope: 'master' | 'tx' = 'master') => runCommand('broadcast_sync_event', scope),
    queryRows: async (sql: string, parameters: unknown[] = []) => (await pool.query(sql, parameters)).rows,
    /** Signs `user` in and returns an axios client that sends their access token. */
    async createApiClient({ email, password }: Pick<TestUser, 'email' | 'password'>) {
      const { data } = await http.post('/auth/login', { email, password })
      return createHttpClient(serverProcess.url, { Authorization: `Bearer ${data.accessToken}` })
    },
  }
}
