import { groupBy, sumBy, toggleItem } from './collections'

test('toggleItem appends a missing item', () => {
  expect(toggleItem(['A'], 'B')).toEqual(['A', 'B'])
})

test('toggleItem removes a present item', () => {
  expect(toggleItem(['A', 'B'], 'A')).toEqual(['B'])
})

test('groupBy keeps the order within a group', () => {
  expect(groupBy([3, 2, 1], value => value % 2).get(1)).toEqual([3, 1])
})

test('sumBy adds the selected values', () => {
  expect(sumBy([{ units: 30 }, { units: 70 }], line => line.units)).toBe(100)
})
