import { getMonthlyCallTarget, isDoctorDue } from './targeting'

test.each([
  ['A', 3],
  ['B', 2],
  ['C', 1],
])('class %s defaults to %i calls a month', (doctorClass, expected) => {
  expect(getMonthlyCallTarget({ class: doctorClass, monthlyCallTarget: null })).toBe(expected)
})

test('a call target overrides the default of the class', () => {
  expect(getMonthlyCallTarget({ class: 'C', monthlyCallTarget: 4 })).toBe(4)
})

test.each([
  [null, true],
  ['2026-03-09', true],
  ['2026-03-10', false],
])('with a last call on %p, a class A doctor being due on 2026-03-20 is %p', (lastCallDate, expected) => {
  expect(isDoctorDue({ class: 'A', monthlyCallTarget: null, lastCallDate }, '2026-03-20')).toBe(expected)
})
