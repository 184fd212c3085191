import { EMPTY_DOCTOR_FILTERS, filterDoctors } from './filters'

const doctors = [
  { id: 1, specialty: 'Cardiology', class: 'A', territoryId: 'north' },
  { id: 2, specialty: 'Cardiology', class: 'B', territoryId: 'south' },
  { id: 3, specialty: 'Diabetology', class: 'C', territoryId: null },
]

test.each([
  [{}, [1, 2, 3]],
  [{ classes: ['A', 'C'] }, [1, 3]],
  [{ territoryIds: ['south'] }, [2]],
  [{ specialties: ['Cardiology'], classes: ['B', 'C'] }, [2]],
])('the filters %j match the doctors %j', (filters, expectedIds) => {
  expect(filterDoctors(doctors, { ...EMPTY_DOCTOR_FILTERS, ...filters }).map(({ id }) => id)).toEqual(
    expectedIds,
  )
})
