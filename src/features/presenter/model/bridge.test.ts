import { runInNewContext } from 'node:vm'
import { createContextScript, parseBridgeMessage, resolvePackagePage } from './bridge'

const PACKAGE_URI = 'file:///content/copy/files'

test.each([
  ['text that is not JSON', 'tap'],
  ['null', 'null'],
  ['an unknown type', '{"type":"openUrl"}'],
  ['a fractional index', '{"type":"goToSlide","index":1.5}'],
  ['index 0', '{"type":"goToSlide","index":0}'],
  ['a formId that is not a UUID', '{"type":"openForm","formId":"survey"}'],
  ['a blank question', '{"type":"saveAnswer","question":" ","answers":["Yes"]}'],
  [
    'an answer over 4,000 characters',
    `{"type":"saveAnswer","question":"Dose","answers":["${'x'.repeat(4001)}"]}`,
  ],
  ['51 answers', JSON.stringify({ type: 'saveAnswer', question: 'Dose', answers: Array(51).fill('x') })],
])('a message with %s is refused', (_description, text) => {
  expect(parseBridgeMessage(text)).toBeUndefined()
})

test('the context script passes markup and quotes as data', () => {
  const context = { doctor: { name: `Dr. O'Neil "</script>");\\\n<b>` }, rep: null, interests: [] }
  const setContext = jest.fn()

  runInNewContext(createContextScript(context), { window: { calloraHost: { setContext } } })

  expect(setContext).toHaveBeenCalledWith(context)
})

test.each([
  [`${PACKAGE_URI}/dosing.html#table`, 'dosing.html'],
  [`${PACKAGE_URI}/pages/e%CC%81tude%201.HTML?tab=2`, 'pages/étude 1.HTML'],
])('%s is the page %s', (url, expectedPath) => {
  expect(resolvePackagePage(url, PACKAGE_URI)).toBe(expectedPath)
})

test.each([
  'https://callora.invalid/page.html',
  'callora://doctors/1',
  'file:///content/other/files/page.html',
  `${PACKAGE_URI}-other/page.html`,
  `${PACKAGE_URI}/%2e%2e%2fpage.html`,
  `${PACKAGE_URI}/chart.svg`,
  `${PACKAGE_URI}/100%.html`,
])('%s is not a page of the package', url => {
  expect(resolvePackagePage(url, PACKAGE_URI)).toBeUndefined()
})
