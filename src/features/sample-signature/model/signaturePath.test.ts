import { appendPoint, isSignature, MAX_PATH_LENGTH } from './signaturePath'

test('a point is scaled from the pad to the stored coordinates', () => {
  expect(appendPoint('', 'L', { x: 150.2, y: 90 }, 300)).toBe('L300 180')
})

test('a point outside the pad is moved to its edge', () => {
  expect(appendPoint('', 'L', { x: -20, y: 900 }, 300)).toBe('L0 360')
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
