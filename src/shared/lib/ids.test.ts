import { createId, deriveId } from './ids'

test('createId returns a version 4 UUID', () => {
  expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/)
})

test('deriveId is deterministic', () => {
  expect(deriveId('rep', 'doctor')).toBe(deriveId('rep', 'doctor'))
})

test('deriveId depends on the boundaries between parts', () => {
  expect(deriveId('ab', 'c')).not.toBe(deriveId('a', 'bc'))
})
