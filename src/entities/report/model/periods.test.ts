import { formatDate } from '@/shared/i18n'
import { addDays, getToday } from '@/shared/lib'
import { formatCompactPeriod, formatPeriod, getPresetRanges, shiftPeriod, splitIntoBuckets } from './periods'

function parseRange(text) {
  const [startDate, endDate] = text.split('/')
  return { startDate, endDate }
}

test.each([
  ['day', '2027-01-01/2027-01-01', '2026-12-31/2026-12-31'],
  ['week', '2027-01-04/2027-01-10', '2026-12-28/2027-01-03'],
  ['month', '2028-03-01/2028-03-31', '2028-02-01/2028-02-29'],
  ['quarter', '2027-01-01/2027-03-31', '2026-10-01/2026-12-31'],
  ['custom range', '2027-01-11/2027-01-20', '2027-01-01/2027-01-10'],
])('shifts a %s to the preceding one', (_unit, range, expectedRange) => {
  expect(shiftPeriod(parseRange(range), -1)).toEqual(parseRange(expectedRange))
})

test.each([
  ['2020-12-01/2020-12-31', 'December 2020'],
  ['2020-10-01/2020-12-31', 'Oct – Dec 2020'],
  ['2020-12-02/2020-12-05', '2 Dec 2020 – 5 Dec 2020'],
])('formats %s as %s', (range, expectedLabel) => {
  expect(formatPeriod(parseRange(range))).toBe(expectedLabel)
})

test('formatCompactPeriod abbreviates a month', () => {
  expect(formatCompactPeriod(parseRange('2020-12-01/2020-12-31'))).toBe('Dec 2020')
})

describe('the range of yesterday', () => {
  const date = addDays(getToday(), -1)
  const range = { startDate: date, endDate: date }

  test('is a date in formatPeriod', () => {
    expect(formatPeriod(range)).toBe(formatDate(date))
  })

  test('is a word in formatCompactPeriod', () => {
    expect(formatCompactPeriod(range)).toBe('Yesterday')
  })
})

test.each([
  ['2027-01-04/2027-01-06', ['Mon', 'Tue', 'Wed']],
  ['2026-12-01/2026-12-31', ['1 Dec', '8 Dec', '15 Dec', '22 Dec', '29 Dec']],
  ['2026-10-15/2026-12-31', ['Oct', 'Nov', 'Dec']],
  ['2025-06-01/2026-12-31', ['2025', '2026']],
])('splits %s into the buckets %j', (range, expectedLabels) => {
  expect(splitIntoBuckets(parseRange(range)).map(bucket => bucket.label)).toEqual(expectedLabels)
})

test("on a month's first day, the previous month is the whole month before", () => {
  expect(getPresetRanges('2027-03-01').previousMonth).toEqual(parseRange('2027-02-01/2027-02-28'))
})

test('the last bucket ends with the range', () => {
  expect(splitIntoBuckets(parseRange('2026-12-01/2026-12-31')).at(-1).endDate).toBe('2026-12-31')
})
