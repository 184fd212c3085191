import { selectDueDoctors } from './dueDoctors'

const DATE = '2027-01-20'
const DEFAULTS = { ownerId: 'rep', class: 'A', monthlyCallTarget: null, lastCallDate: null, pendingDates: [] }

const selectDoctors = (...doctors) =>
  selectDueDoctors(
    doctors.map(fields => ({ ...DEFAULTS, ...fields })),
    'rep',
    DATE,
  )

test.each([
  ['no call', {}],
  ['a call 11 days earlier', { lastCallDate: '2027-01-09' }],
  ['a pending plan 11 days earlier', { pendingDates: ['2027-01-09'] }],
])('a class A doctor with %s is due', (_name, fields) => {
  expect(selectDoctors(fields)).toHaveLength(1)
})

test.each([
  ['a call 10 days earlier', { lastCallDate: '2027-01-10' }],
  ['a pending plan on the previous day', { pendingDates: ['2027-01-19'] }],
  ['a pending plan on a later day', { pendingDates: ['2027-01-25'] }],
  ['another owner', { ownerId: 'colleague' }],
])('a class A doctor with %s is not due', (_name, fields) => {
  expect(selectDoctors(fields)).toEqual([])
})

test('due doctors sort by class and then by days overdue', () => {
  const expectedDoctors = [
    { class: 'A', lastCallDate: null },
    { class: 'A', lastCallDate: '2027-01-01' },
    { class: 'B', lastCallDate: '2026-01-01' },
  ]

  expect(selectDoctors(...expectedDoctors.toReversed())).toMatchObject(expectedDoctors)
})
