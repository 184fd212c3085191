import { canReadDoctor } from './canReadDoctor'

test.each([
  ['owns the doctor', 'north', { ownerId: 'rep', territoryId: 'south' }, true],
  ['shares the territory', 'north', { ownerId: 'colleague', territoryId: 'north' }, true],
  ['has another territory', 'north', { ownerId: 'colleague', territoryId: 'south' }, false],
  ['has no territory, like the doctor', null, { ownerId: 'colleague', territoryId: null }, false],
])('access of a representative who %s', (_description, territoryId, doctor, expected) => {
  expect(canReadDoctor({ id: 'rep', territoryId }, doctor)).toBe(expected)
})
