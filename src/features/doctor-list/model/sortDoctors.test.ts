import { sortDoctors } from './sortDoctors'

const doctors = [
  { name: 'Anita', lastCallDate: '2026-03-01', lat: null, lng: null },
  { name: 'Bela', lastCallDate: null, lat: 2, lng: 0 },
  { name: 'Chitra', lastCallDate: '2026-03-05', lat: 0, lng: 0 },
]

const getSortedNames = (sortOrder, position = null) =>
  sortDoctors(doctors, sortOrder, position).map(({ name }) => name)

test('oldestCall puts a doctor without calls first', () => {
  expect(getSortedNames('oldestCall')).toEqual(['Bela', 'Anita', 'Chitra'])
})

test('newestCall puts a doctor without calls last', () => {
  expect(getSortedNames('newestCall')).toEqual(['Chitra', 'Anita', 'Bela'])
})

test('distance puts an untagged doctor last', () => {
  expect(getSortedNames('distance', { lat: 0.5, lng: 0 })).toEqual(['Chitra', 'Bela', 'Anita'])
})

test('distance keeps the name order without a position', () => {
  expect(getSortedNames('distance')).toEqual(['Anita', 'Bela', 'Chitra'])
})
