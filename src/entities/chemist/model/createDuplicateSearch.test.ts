import { createDuplicateSearch } from './createDuplicateSearch'

const CHEMIST = { name: 'St. John Pharmacy', address: '12, Lake Road' }

test('case and punctuation are ignored', () => {
  expect(createDuplicateSearch([CHEMIST])({ name: 'st john pharmacy', address: '12 lake road' })).toBe(
    CHEMIST,
  )
})

test('a branch at another address is not a duplicate', () => {
  expect(createDuplicateSearch([CHEMIST])({ ...CHEMIST, address: 'Hill Road' })).toBeUndefined()
})

test('another name at the same address is not a duplicate', () => {
  expect(createDuplicateSearch([CHEMIST])({ ...CHEMIST, name: 'Hill Pharmacy' })).toBeUndefined()
})

test('a candidate without an address matches by name', () => {
  expect(createDuplicateSearch([CHEMIST])({ ...CHEMIST, address: '' })).toBe(CHEMIST)
})

test('a chemist without an address matches by name', () => {
  const chemist = { ...CHEMIST, address: '' }

  expect(createDuplicateSearch([chemist])(CHEMIST)).toBe(chemist)
})
