import { addDays, countDaysBetween, getDateRange, isExpired, toDateString } from './dates'

test('toDateString uses the local date', () => {
  expect(toDateString(new Date(2026, 11, 31, 23, 59))).toBe('2026-12-31')
})

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
})

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2026-03-30', '2026-03-28')).toBe(-2)
})

test.each([
  ['isoWeek', '2026-02-09', '2026-02-15'],
  ['month', '2026-02-01', '2026-02-28'],
  ['quarter', '2026-01-01', '2026-03-31'],
])('the %s of 2026-02-15 runs from %s to %s', (unit, startDate, endDate) => {
  expect(getDateRange('2026-02-15', unit)).toEqual({ startDate, endDate })
})

test.each([
  ['2027-01-11', true],
  ['2027-01-12', false],
  [null, false],
])('on 2027-01-12, isExpired(%s) is %s', (expiryDate, expected) => {
  expect(isExpired(expiryDate, '2027-01-12')).toBe(expected)
})
