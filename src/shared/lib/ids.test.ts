import { createId, createSecret, deriveId } from './ids'

test('createId returns a version 7 UUID', () => {
  expect(createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/)
})

test('createId starts with the current time', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(0x0123456789ab)

  expect(createId()).toMatch(/^01234567-89ab-/)
})

test('createSecret returns 256 bits', () => {
  expect(createSecret()).toMatch(/^[\da-f]{64}$/)
})

test('deriveId is deterministic', () => {
  expect(deriveId('rep', 'doctor')).toBe(deriveId('rep', 'doctor'))
})

test('deriveId depends on the boundaries between parts', () => {
  expect(deriveId('ab', 'c')).not.toBe(deriveId('a', 'bc'))
})
