import { randomUUID } from 'node:crypto'
import { Mutex } from 'async-mutex'
import { and, eq, isNull, sql } from 'drizzle-orm'
import { savePlan } from '@/entities/call-plan/api/savePlan'
import { saveLocationTag } from '@/features/location-tagging/api/saveLocationTag'
import { canDiscardItem, discardRejectedItem, reapplySupersededItem } from '@/features/sync/api/resolveItems'
import {
  callPlans,
  calls,
  callVoids,
  chemists,
  doctors,
  geofences,
  rcpaEntries,
  sampleReviews,
  users,
  viewEvents,
} from '@/shared/database'
import { addDays, getToday } from '@/shared/lib'
import type { TestServer, TestUser } from '../server'
import {
  deleteRow,
  editRcpaLines,
  editRow,
  getAuthorFields,
  getViewEventValues,
  saveAdverseEvent,
  saveCall,
  saveDoctor,
  saveRow,
  saveStockMovement,
} from './edits'
import { delayResponse, dropRequest, dropResponse, passRequest, respondWithHtml, type Fault } from './faults'
import { Random } from './Random'
import { createBackup, restoreBackup } from './serverOperations'
import { TestDevice } from './TestDevice'

const CLOCK_SKEWS_MS = [0, 0, 30_000, -30_000, 3_600_000, -3_600_000, 365 * 86_400_000, -365 * 86_400_000]

type WeightedOperations = [weight: number, operation: (device: TestDevice) => unknown][]

/** Two teams on seven devices, which perform random operations against the real server. */
export class Simulation {
  readonly users: TestUser[] = []
  readonly devices: TestDevice[] = []
  /** The records that must reach the server. */
  readonly savedIds = { adverseEvents: [] as string[], calls: [] as string[], rcpaEntries: [] as string[] }
  private readonly server: TestServer
  private readonly random: Random
  private admin!: TestUser

  constructor(server: TestServer, seed: string) {
    this.server = server
    this.random = new Random(seed)
  }

  async createTeams() {
    this.admin = await this.server.createUser({ role: 'admin' })
    for (const sharesTerritory of [true, false]) {
      const manager = await this.server.createUser({ role: 'manager' })
      const rep = await this.server.createUser({ managerId: manager.id })
      const territory = sharesTerritory && { territoryId: rep.territoryId }
      this.users.push(manager, rep, await this.server.createUser({ managerId: manager.id, ...territory }))
    }
    // One representative has two devices.
    for (const user of [...this.users, this.users[1]!]) {
      const device = await TestDevice.signIn(this.server, user)
      await device.runSync()
      this.devices.push(device)
    }
    await createBackup(this.server)
  }

  async runRandomOperation() {
    await this.runWeightedOperation(this.random.drawItem(this.devices), [
      [300, device => this.saveRandomEdit(device)],
      [130, device => this.syncWithFaults(device)],
      [20, device => this.resolveItems(device)],
      [20, device => device.restartApp()],
      [20, device => (device.clockSkewMs = this.random.drawItem(CLOCK_SKEWS_MS))],
      [20, device => (device.pageSize = this.random.drawItem([10, 100, 500]))],
      [6, () => this.reassignRep()],
      [4, () => this.handOverTerritory()],
      [3, () => createBackup(this.server)],
      [1, () => restoreBackup(this.server)],
    ])
  }

  /** Syncs without faults until every device has sent its work and received the work of the others. */
  async convergeDevices() {
    for (const device of [...this.devices, ...this.devices]) {
      device.pageSize = undefined
      await device.runSync()
      await this.discardRejectedEdits(device)
    }
    for (const device of this.devices) {
      await device.runSync()
    }
  }

  private async runWeightedOperation(device: TestDevice, operations: WeightedOperations) {
    const operation = this.random.drawItem(operations.flatMap(([weight, item]) => Array(weight).fill(item)))
    await operation(device)
  }

  private syncWithFaults(device: TestDevice) {
    // Pages download concurrently, but a user cannot edit while the app restarts.
    const mutex = new Mutex()
    return device.runSync((config, sendRequest) => this.drawFault(device, mutex)(config, sendRequest))
  }

  private drawFault(device: TestDevice, mutex: Mutex): Fault {
    const otherDevice = this.random.drawItem(this.devices.filter(other => other !== device))
    const overlapWith = (operation: () => Promise<unknown>) =>
      delayResponse(() => mutex.runExclusive(operation))
    const faults = [
      dropRequest,
      dropResponse,
      respondWithHtml(this.random.drawItem([200, 413, 502])),
      overlapWith(() => this.saveRandomEdit(device)),
      overlapWith(() => otherDevice.runSync()),
      overlapWith(() => device.restartApp()),
    ]
    return this.random.drawInteger(5) === 0 ? this.random.drawItem(faults) : passRequest
  }

  private async drawRow(device: TestDevice, table, condition?) {
    const rows = await device
      .listRows(table, and(table.deletedAt && isNull(table.deletedAt), condition))
      .orderBy(sql`rowid`)
    return this.random.drawItem(rows)
  }

  private async saveRandomEdit(device: TestDevice) {
    const { random, savedIds } = this
    const author = getAuthorFields(device)
    const text = `Text ${random.drawInteger(1000)}`
    const managerWeight = device.session.userStore.getState().role === 'manager' ? 1 : 0
    const withRow = (table, operation, condition?) => async () => {
      const row = await this.drawRow(device, table, condition)
      return row && operation(row)
    }
    const editRandomRow = (table, values) => withRow(table, row => editRow(device, table, row.id, values))
    const deleteRandomRow = table => withRow(table, row => deleteRow(device, table, row.id))

    async function saveRcpaEntry(doctor) {
      const names = { doctorName: doctor.name, chemistName: text }
      const id = await saveRow(device, rcpaEntries, {
        ...author,
        ...names,
        doctorId: doctor.id,
        chemistId: randomUUID(),
        date: getToday(),
      })
      savedIds.rcpaEntries.push(id)
    }
    function planCall(doctor) {
      const key = {
        repId: author.repId,
        doctorId: doctor.id,
        date: addDays(getToday(), random.drawInteger(2)),
      }
      return device.runTransaction(executor => savePlan(executor, key))
    }
    function tagDoctor({ id }) {
      const position = { lat: 12 + random.drawInteger(1000) / 1000, lng: 77 }
      return device.runTransaction(executor => saveLocationTag(executor, doctors, id, position))
    }
    function annotateCall(table, { id, repId, territoryId, checkOutAt }, fields = {}) {
      return saveRow(device, table, {
        callId: id,
        repId,
        territoryId,
        createdBy: author.repId,
        createdAt: checkOutAt,
        ...fields,
      })
    }
    const geofence = { createdBy: author.repId, lat: 12, lng: 77, radiusM: 500, label: text }

    await this.runWeightedOperation(device, [
      [3, () => saveDoctor(device, { name: text })],
      [4, editRandomRow(doctors, { clinic: text })],
      [4, editRandomRow(doctors, { class: random.drawItem(['A', 'B', 'C']) })],
      [1, editRandomRow(doctors, { lat: random.drawItem([12.5, 200]) })],
      [3, withRow(doctors, tagDoctor)],
      [1, deleteRandomRow(doctors)],
      [8, withRow(doctors, async doctor => savedIds.calls.push(await saveCall(device, doctor.id)))],
      [2, async () => savedIds.adverseEvents.push(await saveAdverseEvent(device))],
      [3, withRow(doctors, planCall)],
      [2, editRandomRow(callPlans, { status: random.drawItem(['done', 'missed']) })],
      [1, deleteRandomRow(callPlans)],
      [1, () => saveRow(device, chemists, { ownerId: author.repId, name: text })],
      [1, editRandomRow(chemists, { address: text })],
      [1, withRow(doctors, saveRcpaEntry)],
      [
        2,
        withRow(
          rcpaEntries,
          entry => editRcpaLines(device, entry.id, random.drawInteger(100)),
          eq(rcpaEntries.repId, author.repId),
        ),
      ],
      [1, () => saveRow(device, viewEvents, getViewEventValues(device))],
      [
        managerWeight * 2,
        withRow(users, user => editRandomRow(doctors, { ownerId: user.id, territoryId: user.territoryId })()),
      ],
      [managerWeight, () => saveRow(device, geofences, geofence)],
      [managerWeight, withRow(calls, call => annotateCall(callVoids, call, { reason: text }))],
      [managerWeight, withRow(calls, call => annotateCall(sampleReviews, call))],
      [managerWeight * 6, withRow(users, user => saveStockMovement(device, user, 'issue'))],
      [managerWeight, withRow(users, user => saveStockMovement(device, user, 'return'))],
    ])
  }

  private async discardRejectedEdits(device: TestDevice) {
    for (const item of (await device.listItems()).rejected.filter(canDiscardItem)) {
      await device.runTransaction(executor => discardRejectedItem(executor, item))
    }
  }

  private async resolveItems(device: TestDevice) {
    await this.discardRejectedEdits(device)
    const item = this.random.drawItem((await device.listItems()).superseded)
    if (item) {
      await device.runTransaction(executor => reapplySupersededItem(executor, item))
    }
  }

  private async reassignRep() {
    const { id, name, email, role } = this.random.drawItem(this.users.filter(user => user.role === 'rep'))
    const manager = this.random.drawItem(this.users.filter(user => user.role === 'manager'))
    const { territoryId } = this.random.drawItem(this.users)
    const api = await this.server.createApiClient(this.admin)
    await api.put(`/users/${id}`, { name, email, role, territoryId, managerId: manager.id })
  }

  private async handOverTerritory() {
    const leaver = this.random.drawItem(this.users)
    const successor = this.random.drawItem(
      this.users.filter(user => user !== leaver && user.role === leaver.role),
    )
    const api = await this.server.createApiClient(this.admin)
    await api.post(`/users/${leaver.id}/handover`, { successorId: successor.id, disablesLeaver: false })
  }
}
