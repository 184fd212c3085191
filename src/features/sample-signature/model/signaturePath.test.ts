import { appendPoint, isSignature, MAX_PATH_LENGTH } from './signaturePath'

test('a point is scaled from the pad to the stored coordinates', () => {
  expect(appendPoint('M1 1', 'L', { x: 150.2, y: 90 }, 300)).toBe('M1 1L300 180')
})

test('a point outside the pad is moved to its edge', () => {
  expect(appendPoint('M1 1', 'L', { x: -20, y: 900 }, 300)).toBe('M1 1L0 360')
})

test('a path always starts with a move command', () => {
  expect(appendPoint('', 'L', { x: 5, y: 5 }, 600)).toBe('M5 5L5 5')
})

test('a path stops growing at the maximum length', () => {
  const pathData = 'L1 1'.repeat(MAX_PATH_LENGTH / 4)

  expect(appendPoint(pathData, 'L', { x: 1, y: 1 }, 300)).toBe(pathData)
})

test.each([
  ['an empty pad', false, ''],
  ['a tap', false, 'M10 10L10 10L12 11'],
  ['a stroke', true, 'M10 10L10 10L90 40'],
])('isSignature for %s is %s', (_name, expected, pathData) => {
  expect(isSignature(pathData)).toBe(expected)
})
