import { getBrandKey, sumUnitsByBrand } from './brands'

test.each([
  ['pressol ', 'Pressol'],
  ['PRESSOL  xr', 'Pressol XR'],
  ['Pressol\u00a0XR', 'Pressol XR'],
  ['E\u0301lixa', 'élixa'],
])('"%s" and "%s" have the same key', (left, right) => {
  expect(getBrandKey(left)).toBe(getBrandKey(right))
})

test('a leading "Dr" distinguishes two brands', () => {
  expect(getBrandKey('Dr Ortho')).not.toBe(getBrandKey('Ortho'))
})

test('brands are ranked by the summed units of all their spellings', () => {
  const brands = sumUnitsByBrand([
    { brand: 'pressol ', units: 20 },
    { brand: 'Vasonil', units: 40 },
    { brand: 'Pressol', units: 25 },
  ])

  expect(brands).toEqual([
    { brand: 'Pressol', units: 45 },
    { brand: 'Vasonil', units: 40 },
  ])
})
