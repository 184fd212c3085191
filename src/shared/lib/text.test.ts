import {
  createTextSearch,
  filterBySearchText,
  getInitials,
  joinDetails,
  normalizeText,
  sortByName,
} from './text'

test.each([
  ['  Dr. Hélène   MÜLLER ', 'helene muller'],
  ['dr rao', 'rao'],
  ['Dr.Rao', 'rao'],
  ["D'Souza", 'dsouza'],
  ['D’Souza', 'dsouza'],
  ['Drishti Sen', 'drishti sen'],
])('normalizeText(%j) is %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected)
})

test('a search requires every word, in any order', () => {
  expect(filterBySearchText(['Anita Rao', 'Anita Sen'], 'rao ani', name => name)).toEqual(['Anita Rao'])
})

test('repeated searches read the text of each item once', () => {
  const getText = jest.fn(name => name)
  const searchNames = createTextSearch(['Anita', 'Bela'], getText)

  searchNames('a')
  searchNames('an')

  expect(getText).toHaveBeenCalledTimes(2)
})

test('sorting by name ignores titles and accents', () => {
  const items = [{ name: 'Dr. Zoya' }, { name: 'Farah' }, { name: 'Émile' }]

  expect(sortByName(items).map(item => item.name)).toEqual(['Émile', 'Farah', 'Dr. Zoya'])
})

test.each([
  ['Dr. Anita K. Rao', 'AR'],
  ['mira', 'M'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})

test('joinDetails skips empty parts', () => {
  expect(joinDetails('Cardiology', '', null, false, '2 km')).toBe('Cardiology · 2 km')
})
