import { isLikelyDuplicate } from './isLikelyDuplicate'

const existingDoctor = {
  name: 'Dr. Anita Rao',
  clinic: 'Lakeview',
  phone: '080 5550 0142',
  registryId: 'KMC-1',
}
const matchesExistingDoctor = fields =>
  isLikelyDuplicate({ clinic: '', phone: '', registryId: '', ...fields }, existingDoctor)

test.each([
  { name: 'anita ráo' },
  { name: 'Rao, Anita' },
  { name: 'Dr. A. Rao', clinic: 'lakeview' },
  { name: 'Anita K. Rao', phone: '+91 80 5550 0142' },
  { name: 'Dr. Anita Sen', registryId: 'kmc-1' },
])('%j is a likely duplicate', fields => {
  expect(matchesExistingDoctor(fields)).toBe(true)
})

test.each([
  { name: 'Dr. A. Rao' },
  { name: 'Dr. Bela Rao', clinic: 'Lakeview', phone: '080 5550 0142' },
  { name: 'Dr. Anita Rao', registryId: 'KMC-2' },
])('%j is another doctor', fields => {
  expect(matchesExistingDoctor(fields)).toBe(false)
})
