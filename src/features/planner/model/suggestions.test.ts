import { buildDueDoctor, getCoordinates } from '@test/planFactories'
import { fillDay } from './suggestions'

const buildPlan = (doctor = buildDueDoctor(), status = 'planned') => ({ doctor, doctorId: doctor.id, status })
const buildDoctors = length => Array.from({ length }, () => buildDueDoctor())
const selectDoctors = (doctors, plans = []) => fillDay(doctors, plans).map(suggestion => suggestion.doctor)

test.each([
  ['a higher class', { class: 'A' }, { class: 'B' }],
  ['more days overdue', { daysOverdue: 9 }, { daysOverdue: 2 }],
  ['no call', { daysOverdue: Infinity }, { daysOverdue: 9 }],
  ['a shorter distance to a stop', getCoordinates(1), getCoordinates(2)],
  ['class A over a class C doctor with no call', { class: 'A' }, { class: 'C', daysOverdue: Infinity }],
])('fillDay prefers %s', (_name, preferredFields, otherFields) => {
  const [preferredDoctor, otherDoctor] = [preferredFields, otherFields].map(buildDueDoctor)
  const plans = [buildPlan(buildDueDoctor(getCoordinates(0)))]

  expect(selectDoctors([otherDoctor, preferredDoctor], plans)).toEqual([preferredDoctor, otherDoctor])
})

test('a remote class A doctor who is long overdue outranks a nearby class C doctor', () => {
  const remoteDoctor = buildDueDoctor({ class: 'A', daysOverdue: 30, ...getCoordinates(50) })
  const nearbyDoctor = buildDueDoctor({ class: 'C', ...getCoordinates(0) })
  const plan = buildPlan(buildDueDoctor(getCoordinates(0)))

  expect(fillDay([nearbyDoctor, remoteDoctor], [plan])[0].doctor).toBe(remoteDoctor)
})

test('an empty day is filled around its most urgent doctor', () => {
  const urgentDoctor = buildDueDoctor({ class: 'A', ...getCoordinates(0) })
  const nearDoctor = buildDueDoctor(getCoordinates(1))
  const farDoctor = buildDueDoctor({ daysOverdue: 10, ...getCoordinates(8) })

  expect(selectDoctors([farDoctor, nearDoctor, urgentDoctor])).toEqual([urgentDoctor, nearDoctor, farDoctor])
})

test.each([
  ['planned', 9],
  ['done', 9],
  ['missed', 10],
])('a day with one %s plan gets %i suggestions', (status, expectedCount) => {
  expect(selectDoctors(buildDoctors(12), [buildPlan(buildDueDoctor(), status)])).toHaveLength(expectedCount)
})

test('a doctor who was missed on the day is not suggested again', () => {
  const doctor = buildDueDoctor()

  expect(selectDoctors([doctor], [buildPlan(doctor, 'missed')])).toEqual([])
})
