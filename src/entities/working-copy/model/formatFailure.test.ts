import { formatFailure } from './formatFailure'

const formatFields = fields =>
  formatFailure({ message: 'slides.0.file: Field required', path: null, limit: null, ...fields })

test.each([
  ['text_file_too_large', 20 * 1024 * 1024, '20 MB'],
  ['image_too_large', 64_000_000, '64 megapixels'],
  ['too_many_entries', 10_000, '10,000 files'],
])('%s states its limit in the matching unit', (code, limit, expectedText) => {
  expect(formatFields({ code, limit })).toContain(expectedText)
})

test('a failure names the file that caused it', () => {
  expect(formatFields({ code: 'missing_file', path: 'study.html' })).toContain('File: study.html')
})

test.each([
  ['invalid_manifest', true],
  ['internal_error', false],
])('%s includes the technical message: %s', (code, isIncluded) => {
  expect(formatFields({ code }).includes('slides.0.file')).toBe(isIncluded)
})
