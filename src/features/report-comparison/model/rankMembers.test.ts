import { rankMembers } from './rankMembers'

const rankValues = (...values) =>
  rankMembers(
    values.map(value => ({ figures: [{ value }] })),
    0,
  )

test('a member without a value ranks below a value of 0', () => {
  expect(rankValues(null, 0, 4).map(member => member.figure.value)).toEqual([4, 0, null])
})

test('the highest count has the full bar', () => {
  expect(rankValues(8, 2).map(member => member.fraction)).toEqual([1, 0.25])
})

test('a share below 100% does not have the full bar', () => {
  expect(rankValues(0.4).map(member => member.fraction)).toEqual([0.4])
})
