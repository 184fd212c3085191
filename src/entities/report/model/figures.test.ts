import { formatFigure } from './figures'

test.each([
  [0, '0%'],
  [0.002, '<1%'],
])('the fraction %f reads %s', (value, expectedText) => {
  expect(formatFigure({ value, unit: 'fraction' })).toBe(expectedText)
})

test('a slide time above one minute keeps its seconds', () => {
  expect(formatFigure({ value: 89.6, unit: 'seconds' })).toBe('90\u00a0s')
})
