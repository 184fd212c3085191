import { formatDate, formatDay, formatRelativeDay, formatTimeAgo } from './formatDates'
import { formatDistance, formatDuration, formatFileSize, formatTimer } from './formatNumbers'

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T12:00:00') }))
afterEach(() => jest.useRealTimers())

test.each([
  ['2026-12-31', '31 Dec'],
  ['2026-07-01', '1 Jul 2026'],
])('formatDate formats %s as %s', (date, expected) => {
  expect(formatDate(date)).toBe(expected)
})

test.each([
  ['2027-01-11T23:59:00', 'Yesterday'],
  ['2027-01-12T00:01:00', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-14', '14 Jan'],
])('formatDay formats %s as %s', (time, expected) => {
  expect(formatDay(time)).toBe(expected)
})

test.each([
  ['2026-12-29', '14 days ago'],
  ['2026-12-28', '28 Dec'],
])('formatRelativeDay formats %s as %s', (date, expected) => {
  expect(formatRelativeDay(date)).toBe(expected)
})

test.each([
  ['2027-01-12T12:05:00', 'just now'],
  ['2027-01-12T11:01:00', '59 min ago'],
  ['2027-01-11T12:01:00', '23 h ago'],
  ['2027-01-09T12:00:00', '3 days ago'],
])('formatTimeAgo formats %s as %s', (time, expected) => {
  expect(formatTimeAgo(time)).toBe(expected)
})

test.each([
  [244, '240\u00a0m'],
  [996, '1\u00a0km'],
])('formatDistance formats %d meters as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected)
})

test.each([
  [17, '17\u00a0s'],
  [59.6, '1\u00a0min'],
  [10_800, '3\u00a0h'],
  [3900, '1\u00a0h 5\u00a0min'],
])('formatDuration formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected)
})

test('formatTimer pads the seconds', () => {
  expect(formatTimer(125.9)).toBe('2:05')
})

test.each([
  [1, '1\u00a0kB'],
  [999_500, '1\u00a0MB'],
  [1_100_000_000, '1.1\u00a0GB'],
])('formatFileSize formats %d bytes as %s', (bytes, expected) => {
  expect(formatFileSize(bytes)).toBe(expected)
})
