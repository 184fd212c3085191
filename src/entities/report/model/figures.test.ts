import { formatFigure } from './figures'

test('a slide time above one minute keeps its seconds', () => {
  expect(formatFigure({ value: 89.6, unit: 'seconds' })).toBe('90 s')
})
