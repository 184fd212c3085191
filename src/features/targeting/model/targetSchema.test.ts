import { getTargetChanges, targetSchema, toTargetValues } from './targetSchema'

function getChanges(doctors, editedValues) {
  const initialValues = toTargetValues(doctors)
  return getTargetChanges(initialValues, { ...initialValues, ...editedValues })
}

const MIXED_DOCTORS = [
  { class: 'A', monthlyCallTarget: 6 },
  { class: 'C', monthlyCallTarget: null },
]

test('a new class leaves differing targets unchanged', () => {
  expect(getChanges(MIXED_DOCTORS, { doctorClass: 'A' })).toStrictEqual({ class: 'A' })
})

test('a custom target leaves differing classes unchanged', () => {
  expect(getChanges(MIXED_DOCTORS, { targetMode: 'custom', customTarget: 6 })).toStrictEqual({
    monthlyCallTarget: 6,
  })
})

test('the class default clears a custom target', () => {
  expect(getChanges([{ class: 'A', monthlyCallTarget: 6 }], { targetMode: 'classDefault' })).toStrictEqual({
    monthlyCallTarget: null,
  })
})

test.each([
  [0, false],
  [1, true],
  [30, true],
  [31, false],
])('the validity of custom target %i is %s', (customTarget, isValid) => {
  expect(targetSchema.safeParse({ doctorClass: 'A', targetMode: 'custom', customTarget }).success).toBe(
    isValid,
  )
})
