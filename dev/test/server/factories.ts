import { pbkdf2Sync, randomUUID } from 'node:crypto'
import moment from 'moment'
import type { QueryResultRow } from 'pg'
import { getToday } from '@/shared/lib/dates'

/** Column values by camelCase name. */
export type Fields = QueryResultRow
export type Row = Fields & { id: string }
export type TestUser = Row & { name: string; email: string; password: string }

const createSuffix = () => randomUUID().slice(0, 8)

/** Returns a Werkzeug hash with one iteration, so that a sign-in costs no CPU time. */
function hashPassword(password: string): string {
  return `pbkdf2:sha256:1$salt$${pbkdf2Sync(password, 'salt', 1, 32, 'sha256').toString('hex')}`
}

const getAuthorFields = (rep: Row) => ({ repId: rep.id, territoryId: rep.territoryId })
const getOwnerFields = (owner: Row) => ({ ownerId: owner.id, territoryId: owner.territoryId })

export function createFactories(insertRows: (tableName: string, rows: Fields[]) => Promise<Row[]>) {
  async function insertRow(tableName: string, fields: Fields): Promise<Row> {
    return (await insertRows(tableName, [fields]))[0]!
  }

  function insertChildren(tableName: string, defaults: Fields, rows: Fields[] = []) {
    return insertRows(
      tableName,
      rows.map(fields => ({ ...defaults, ...fields })),
    )
  }

  function createTerritory(fields: Fields = {}) {
    return insertRow('territories', { name: `Territory ${createSuffix()}`, ...fields })
  }

  /** Without `territoryId`, a representative or manager gets a new territory. */
  async function createUser({ password = randomUUID(), ...fields }: Fields = {}): Promise<TestUser> {
    const needsTerritory = fields.territoryId === undefined && fields.role !== 'admin'
    const user = await insertRow('users', {
      name: 'Test User',
      email: `${createSuffix()}@example.com`,
      role: 'rep',
      passwordHash: hashPassword(password),
      territoryId: needsTerritory ? (await createTerritory()).id : null,
      ...fields,
    })
    return { ...user, name: user.name, email: user.email, password }
  }

  function createCatalogEntry(fields: Fields = {}) {
    return insertRow('catalog_entries', { kind: 'product', name: `Product ${createSuffix()}`, ...fields })
  }

  function createDoctor(owner: Row, { class: doctorClass = 'A', ...fields }: Fields = {}) {
    return insertRow('doctors', {
      ...getOwnerFields(owner),
      name: 'Dr. Mira Test',
      specialty: 'Cardiology',
      doctorClass,
      ...fields,
    })
  }

  function createChemist(owner: Row, fields: Fields = {}) {
    return insertRow('chemists', { ...getOwnerFields(owner), name: 'Test Pharmacy', ...fields })
  }

  function createPlan(rep: Row, doctor: Row, fields: Fields = {}) {
    return insertRow('call_plans', {
      ...getAuthorFields(rep),
      doctorId: doctor.id,
      date: getToday(),
      ...fields,
    })
  }

  async function createCall(
    rep: Row,
    doctor: Row,
    { sampleLines, viewEvents, formAnswers, callDate = getToday(), ...fields }: Fields = {},
  ): Promise<Row> {
    const checkInAt = fields.checkInAt ?? moment(callDate).hour(9).toISOString()
    const call = await insertRow('calls', {
      ...getAuthorFields(rep),
      doctorId: doctor.id,
      doctorName: doctor.name,
      doctorClass: doctor.doctorClass,
      doctorSpecialty: doctor.specialty,
      callDate,
      checkInAt,
      checkOutAt: moment(checkInAt).add(6, 'minutes').toISOString(),
      productsDiscussed: ['Tensora'],
      feedbackScore: 4,
      ...fields,
    })
    const collateralFields = { callId: call.id, collateralId: randomUUID(), collateralVersion: 1 }
    const sampleDefaults = { callId: call.id, product: 'Tensora', qty: 1 }
    const viewDefaults = {
      ...collateralFields,
      ...getAuthorFields(rep),
      slideIndex: 1,
      startedAt: checkInAt,
      seconds: 10,
    }
    const answerDefaults = {
      ...collateralFields,
      question: 'Question',
      answers: ['Answer'],
      answeredAt: checkInAt,
    }
    return {
      ...call,
      sampleLines: await insertChildren('sample_lines', sampleDefaults, sampleLines),
      viewEvents: await insertChildren('view_events', viewDefaults, viewEvents),
      formAnswers: await insertChildren('form_answers', answerDefaults, formAnswers),
    }
  }

  function createGeofence(manager: Row, fields: Fields = {}) {
    return insertRow('geofences', {
      createdBy: manager.id,
      territoryId: manager.territoryId,
      label: 'Test Area',
      lat: 12.9784,
      lng: 77.6408,
      radiusM: 500,
      ...fields,
    })
  }

  async function createRcpaEntry(
    rep: Row,
    chemist: Row,
    doctor: Row,
    { lines = [{}], ...fields }: Fields = {},
  ): Promise<Row> {
    const entry = await insertRow('rcpa_entries', {
      ...getAuthorFields(rep),
      chemistId: chemist.id,
      chemistName: chemist.name,
      doctorId: doctor.id,
      doctorName: doctor.name,
      date: getToday(),
      ...fields,
    })
    const lineDefaults = { entryId: entry.id, product: 'Tensora', brand: 'Tensora', isOwn: true, units: 10 }
    return { ...entry, lines: await insertChildren('rcpa_lines', lineDefaults, lines) }
  }

  return {
    insertRow,
    createTerritory,
    createUser,
    createCatalogEntry,
    createDoctor,
    createChemist,
    createPlan,
    createCall,
    createGeofence,
    createRcpaEntry,
  }
}
