import { computeOwnShare, formatOwnShare, sumUnits } from './share'

test('30 own units and 70 competitor units are a share of 30%', () => {
  const totals = sumUnits([
    { isOwn: true, units: 30 },
    { isOwn: false, units: 70 },
  ])

  expect(formatOwnShare(totals)).toBe('30%')
})

test('the share is null without units', () => {
  expect(computeOwnShare({ ownUnits: 0, totalUnits: 0 })).toBeNull()
})

test('zero units read as no data', () => {
  expect(formatOwnShare({ ownUnits: 0, totalUnits: 0 })).toBe('No data')
})

test('competitor units alone are a share of 0%', () => {
  expect(formatOwnShare({ ownUnits: 0, totalUnits: 5 })).toBe('0%')
})
