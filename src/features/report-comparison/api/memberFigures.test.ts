import { createTestDatabase, createUser } from '@test/database'
import { createMonthScope } from '@test/reportScopes'
import { listMemberFigures } from './memberFigures'

test.each([
  ['an active representative', 0, 1, {}],
  ['a disabled representative', 0, 0, { active: false }],
  ['a disabled representative', 3, 1, { active: false }],
  ['a manager', 0, 0, { role: 'manager' }],
  ['a manager', 3, 1, { role: 'manager' }],
])('%s whose figure is %i has %i rows', async (_name, value, expectedRowCount, userFields) => {
  const database = await createTestDatabase()
  const { id } = await createUser(database, userFields)
  const report = { readFigures: async () => [{ value }] }

  const rows = await listMemberFigures(database.reader, createMonthScope({ repIds: [id] }), report)

  expect(rows).toHaveLength(expectedRowCount)
})
