import { getCalendarRange, listWeeks, shiftDate } from './calendar'

test('a week runs from Monday to Sunday across a new year', () => {
  const [dates] = listWeeks(getCalendarRange('2027-01-03', 'week'))

  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03'])
})

test.each([
  ['2027-02-10', 4],
  ['2027-05-10', 6],
])('the month of %s has %i weeks', (date, expectedCount) => {
  expect(listWeeks(getCalendarRange(date, 'month'))).toHaveLength(expectedCount)
})

test('the month after 31 January is February', () => {
  expect(shiftDate('2027-01-31', 1, 'month')).toBe('2027-02-28')
})
