import { addDays, getToday } from '@/shared/lib'
import { createBrandSchema } from './createBrandSchema'
import { createLineGroup, entrySchema } from './entrySchema'

const PRODUCTS = [
  { name: 'Tensora', competitorBrands: ['Pressol'] },
  { name: 'Glycora', competitorBrands: ['Diabrin'] },
]
const GROUP = createLineGroup(PRODUCTS[0])

const parseBrand = brand => createBrandSchema(GROUP, PRODUCTS).safeParse({ brand, isOwn: false })
const parseEntry = fields =>
  entrySchema.safeParse({
    chemistId: 'chemist',
    doctorId: 'doctor',
    date: getToday(),
    groups: [GROUP],
    ...fields,
  })

test('a competitor that the catalog spells twice gets one line', () => {
  const { lines } = createLineGroup({ name: 'Tensora', competitorBrands: ['Pressol', 'pressol '] })

  expect(lines.map(line => line.brand)).toEqual(['Tensora', 'Pressol'])
})

test.each([
  [' ', /Enter the brand/],
  ['pressol ', /Pressol is already in this list/],
  ['GLYCORA', /Glycora is one of your products/],
])('the typed brand "%s" is refused', (brand, expectedMessage) => {
  expect(parseBrand(brand).error.issues[0].message).toMatch(expectedMessage)
})

test("a typed competitor takes the catalog's spelling", () => {
  expect(parseBrand('diabrin').data.brand).toBe('Diabrin')
})

test('a future date is refused', () => {
  expect(parseEntry({ date: addDays(getToday(), 1) }).error.issues).toMatchObject([{ path: ['date'] }])
})

test('more than 200 lines are refused', () => {
  const groups = [{ product: null, lines: Array(201).fill(GROUP.lines[0]) }]

  expect(parseEntry({ groups }).error.issues).toMatchObject([{ path: ['groups'] }])
})
