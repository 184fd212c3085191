import { existsSync } from 'node:fs'
import { Client } from 'pg'
import { startTestServer, type TestServer } from '.'

const START_TIMEOUT_MS = 120_000

describe('a running test server', () => {
  let server: TestServer

  beforeAll(async () => {
    server = await startTestServer()
  }, START_TIMEOUT_MS)
  beforeEach(() => server.resetData())
  afterAll(() => server.stop())

  it('accepts the password of a factory-made user', async () => {
    const api = await server.createApiClient(await server.createUser())

    expect(api.defaults.headers.Authorization).toMatch(/^Bearer ey/)
  })

  it('stores a call with its children', async () => {
    const rep = await server.createUser()

    const call = await server.createCall(rep, await server.createDoctor(rep), { sampleLines: [{ qty: 3 }] })

    expect(await server.queryRows('SELECT call_id, qty FROM sample_lines')).toEqual([
      { call_id: call.id, qty: 3 },
    ])
  })

  it('names an unknown field in the error', async () => {
    await expect(server.createTerritory({ title: 'East' })).rejects.toThrow("KeyError('title')")
  })

  it('deletes all rows on reset', async () => {
    await server.createDoctor(await server.createUser())

    await server.resetData()

    expect(await server.queryRows('SELECT id FROM territories')).toEqual([])
  })
})

describe('a stopped test server', () => {
  let server: TestServer

  beforeAll(async () => {
    server = await startTestServer()
    await server.stop()
  }, START_TIMEOUT_MS)

  it('has no database', async () => {
    await expect(new Client(server.environment.DATABASE_URL).connect()).rejects.toThrow(
      /database .* does not exist/,
    )
  })

  it('has no media directory', () => {
    expect(existsSync(server.environment.MEDIA_DIRECTORY)).toBe(false)
  })
})
