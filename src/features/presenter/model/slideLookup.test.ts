import { findSlideByName, findSlideByPage, isStandaloneSlide } from './slideLookup'

const SLIDES = ['01_intro.html', 'Study/index.html', 'pages/a.html', 'pages/b.html'].map(file => ({ file }))

test.each([
  ['Study/index.html', true],
  ['01_intro.html', false],
  ['pages/a.html', false],
])('whether %s is standalone is %s', (file, expected) => {
  expect(isStandaloneSlide(SLIDES, { file })).toBe(expected)
})

test.each([
  ['pages/b.html', 'pages/b.html'],
  ['Study/popups/design.html', 'Study/index.html'],
  ['pages/terms.html', undefined],
  ['terms.html', undefined],
])('the page %s belongs to the slide %s', (path, expectedFile) => {
  expect(findSlideByPage(SLIDES, path)?.file).toBe(expectedFile)
})

test.each([
  ['study', 'Study/index.html'],
  ['01_INTRO.html', '01_intro.html'],
  ['stud', undefined],
])('the name %s selects the slide %s', (name, expectedFile) => {
  expect(findSlideByName(SLIDES, name)?.file).toBe(expectedFile)
})
