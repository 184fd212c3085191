import Papa from 'papaparse'
import { shareCsv } from './shareCsv'

async function getSharedFile(rows) {
  const shareFile = jest.fn()
  await shareCsv({ shareFile }, 'Calls', rows)
  return shareFile.mock.lastCall[0]
}

test('shares a CSV file that starts with a byte order mark', async () => {
  expect(
    await getSharedFile([
      ['Doctor', 'Calls'],
      ['Mira', 2],
    ]),
  ).toEqual({
    name: 'Calls.csv',
    mimeType: 'text/csv',
    content: '\ufeffDoctor,Calls\r\nMira,2',
  })
})

test.each(['डॉ. मीरा', '王医生', 'Rao, "Anita"', 'first\nsecond'])('preserves the text %j', async text => {
  const { content } = await getSharedFile([[text, 1]])

  expect(Papa.parse(content).data).toEqual([[text, '1']])
})

test.each(['=1+1', '+91 80', '-2+3', '@SUM(A1)', '\t=1', '=1\n+1'])('escapes the formula %j', async text => {
  const { content } = await getSharedFile([[text]])

  expect(content).toBe(`\ufeff"'${text}"`)
})

test('does not escape a negative number', async () => {
  expect((await getSharedFile([[-3]])).content).toBe('\ufeff-3')
})
