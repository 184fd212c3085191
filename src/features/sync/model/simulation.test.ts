import { sql } from 'drizzle-orm'
import { startTestServer } from '@test/server'
import { TestDevice } from '@test/sync'
import { listVisibleIds } from '@test/sync/serverOperations'
import { Simulation } from '@test/sync/Simulation'
import {
  adverseEvents,
  callPlans,
  chemists,
  doctors,
  geofences,
  hasUnsentRecords,
  rcpaEntries,
  rcpaLines,
  sampleFlags,
  sampleLines,
  stockMovements,
  territories,
  users,
} from '@/shared/database'

const SEED = process.env.SYNC_SEED ?? '1'
const OPERATION_COUNT = Number(process.env.SYNC_OPERATION_COUNT ?? 300)
const TIMEOUT_MS = 180_000 + OPERATION_COUNT * 500

async function listIds(device, tableName) {
  return (
    await device.session.database.reader.values(sql.raw(`select id from ${tableName} order by id`))
  ).flat()
}

/** Omits `revision`, which counts the writes on one device. */
async function listValues(device, table) {
  return (await device.listRows(table).orderBy(table.id)).map(row => ({ ...row, revision: undefined }))
}

describe(`after ${OPERATION_COUNT} random operations with seed ${SEED}`, () => {
  let server
  let simulation

  beforeAll(async () => {
    server = await startTestServer()
    simulation = new Simulation(server, SEED)
    await simulation.createTeams()
    for (let index = 0; index < OPERATION_COUNT; index++) {
      await simulation.runRandomOperation()
    }
    await simulation.convergeDevices()
  }, TIMEOUT_MS)

  afterAll(() => server.stop())

  async function queryIds(query) {
    return (await server.queryRows(`${query} ORDER BY 1`)).map(row => row.id)
  }

  test('every submitted call exists exactly once, with its children', async () => {
    const ids = await queryIds(
      'SELECT calls.id FROM calls JOIN sample_lines ON call_id = calls.id JOIN view_events USING (call_id)',
    )

    expect(ids).not.toEqual([])
    expect(ids).toEqual([...simulation.savedIds.calls].sort())
  })

  test('every RCPA entry exists exactly once', async () => {
    expect(await queryIds('SELECT id FROM rcpa_entries')).toEqual([...simulation.savedIds.rcpaEntries].sort())
  })

  test('every adverse event exists exactly once', async () => {
    const ids = await queryIds('SELECT id FROM adverse_events')

    expect(ids).toEqual([...simulation.savedIds.adverseEvents].sort())
  })

  test('no device has unsent work or an error', async () => {
    for (const device of simulation.devices) {
      expect(await hasUnsentRecords(device.session.database.reader)).toBe(false)
      expect(await device.getMeta()).toMatchObject({ lastError: null })
    }
  })

  test('each device holds exactly the records that its user may see', async () => {
    for (const device of simulation.devices) {
      for (const [tableName, expectedIds] of Object.entries(
        await listVisibleIds(server, device.session.userId),
      )) {
        const ids = await listIds(device, tableName)
        expect({ [tableName]: ids }).toEqual({ [tableName]: expectedIds })
      }
    }
  })

  test(
    'each device has the values of a first sync',
    async () => {
      const tables = [
        users,
        territories,
        doctors,
        chemists,
        callPlans,
        geofences,
        rcpaEntries,
        rcpaLines,
        adverseEvents,
        sampleLines,
        stockMovements,
        sampleFlags,
      ]
      for (const device of simulation.devices) {
        const newDevice = await TestDevice.signIn(
          server,
          simulation.users.find(user => user.id === device.session.userId),
        )
        await newDevice.runSync()
        for (const table of tables) {
          expect(await listValues(device, table)).toEqual(await listValues(newDevice, table))
        }
      }
    },
    TIMEOUT_MS,
  )
})
