import { act, screen, userEvent } from '@testing-library/react-native'
import { createTestApp } from '@test/createTestApp'
import { pressButton } from '@test/press'
import { ApiError } from '@/shared/api'

const NEW_ROW = {
  rowNumber: 2,
  status: 'new',
  record: { name: 'Dr. Anil Rao' },
  problems: [],
  duplicateOf: null,
}
const INVALID_ROW = {
  ...NEW_ROW,
  rowNumber: 5,
  status: 'invalid',
  problems: [{ code: 'invalid_class', field: 'class', column: 'Tier', value: 'Gold' }],
}

function buildDuplicateRow(match) {
  const duplicateOf = { rowNumber: null, name: 'Dr. A. Rao', active: true, isExact: true, ...match }
  return { ...NEW_ROW, rowNumber: 3, status: 'duplicate', duplicateOf }
}

async function renderImport({ preview = {}, sizeBytes = 100, user = {} } = {}) {
  const app = await createTestApp({ user, device: { connectionType: 'wifi' } })
  const post = jest.spyOn(app.session.api.http, 'post').mockResolvedValue({
    data: {
      sheetName: null,
      sheetNames: [],
      headerRowNumber: 1,
      fields: ['name', 'class'],
      missingFields: [],
      columns: [
        { index: 0, letter: 'A', header: 'Tier', field: 'class' },
        { index: 1, letter: 'B', header: 'Potential', field: null },
      ],
      rows: [NEW_ROW],
      ...preview,
    },
  })
  app.services.filePicker.pickDocument.mockResolvedValue({
    name: 'list.csv',
    sizeBytes,
    appendToFormData: jest.fn(),
  })
  await app.renderScreen('Import', { kind: 'doctors' })
  return { ...app, post, getSentField: name => post.mock.lastCall[1].get(name) }
}

async function renderReview(rows) {
  const app = await renderImport({ preview: { rows } })
  await pressButton('Choose a file')
  await pressButton('Check the rows')
  app.post.mockResolvedValue({ data: { importedCount: 1, duplicateCount: 0, invalidCount: 0 } })
  return app
}

test('a file cannot be chosen offline', async () => {
  const { deviceStore } = await renderImport()

  await act(async () => deviceStore.setState({ connectionType: 'none' }))

  expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/)
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled()
})

test('a manager must select the owner before a file', async () => {
  const { services } = await renderImport({ user: { role: 'manager' } })

  await pressButton('Choose a file')

  expect(screen.getByText('Choose who these doctors belong to.')).toBeOnTheScreen()
  expect(services.filePicker.pickDocument).not.toHaveBeenCalled()
})

test('a file over 10 MB is refused without an upload', async () => {
  const { post } = await renderImport({ sizeBytes: 11e6 })

  await pressButton('Choose a file')

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen()
  expect(post).not.toHaveBeenCalled()
})

test('a quoting error names its row', async () => {
  const { post } = await renderImport()
  post.mockRejectedValue(
    new ApiError({ code: 'spreadsheet_invalid_quoting', message: '', fieldErrors: { rowNumber: ['7'] } }),
  )

  await pressButton('Choose a file')

  expect(await screen.findByText(/^Row 7: A quotation mark/)).toBeOnTheScreen()
})

test('a required field without a column blocks the review', async () => {
  await renderImport({ preview: { missingFields: ['name'] } })

  await pressButton('Choose a file')

  expect(await screen.findByText('No column for Name')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Check the rows' })).toBeDisabled()
})

test('mapping a field to another column unmaps its previous column', async () => {
  await renderImport()
  await pressButton('Choose a file')

  await pressButton(/Potential/)
  await userEvent.press(await screen.findByRole('radio', { name: /Class/ }))

  expect(screen.getByRole('button', { name: /Tier/ })).toHaveTextContent(/Not imported/)
})

test('another sheet is previewed without the previous mapping', async () => {
  const { getSentField } = await renderImport({
    preview: { sheetName: 'North', sheetNames: ['North', 'South'] },
  })
  await pressButton('Choose a file')

  await pressButton(/Sheet to import/)
  await userEvent.press(await screen.findByRole('radio', { name: /South/ }))

  expect([getSentField('sheetName'), getSentField('mapping')]).toEqual(['South', null])
})

test('a problem shows its row, column and value', async () => {
  await renderReview([NEW_ROW, INVALID_ROW])

  expect(screen.getByText('Row 5')).toBeOnTheScreen()
  expect(screen.getByText('Tier: “Gold” is not A, B or C.')).toBeOnTheScreen()
})

test.each([
  [{ rowNumber: 2 }, 'Repeats row 2: Dr. A. Rao'],
  [{ active: false }, 'Already in the list: Dr. A. Rao · inactive'],
  [{ isExact: false, clinic: 'Park Clinic' }, 'Looks like one in the list: Dr. A. Rao · Park Clinic'],
])('the duplicate match %j reads "%s"', async (match, expectedText) => {
  await renderReview([buildDuplicateRow(match)])

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('a selected likely duplicate is sent with the import', async () => {
  const { getSentField } = await renderReview([buildDuplicateRow({ isExact: false })])

  await userEvent.press(screen.getByRole('checkbox'))
  await pressButton('Import 1 doctor')
  await screen.findByText('1 doctor imported')

  expect(getSentField('includedRowNumbers')).toBe('[3]')
})

test('a failed import can be retried', async () => {
  const { post } = await renderReview([NEW_ROW])
  post.mockRejectedValueOnce(new ApiError({ code: 'timeout', message: '' }))
  await pressButton('Import 1 doctor')
  await screen.findByText(/The import did not finish/)

  await pressButton('Import 1 doctor')

  expect(await screen.findByText('1 doctor imported')).toBeOnTheScreen()
})

test('Back returns from the review to the columns', async () => {
  await renderReview([NEW_ROW])

  await pressButton('Back')

  expect(screen.getByRole('heading', { name: 'Match the columns' })).toBeOnTheScreen()
})

test('the skipped rows are shared with their reasons', async () => {
  const { services } = await renderReview([NEW_ROW, INVALID_ROW])
  await pressButton('Import 1 doctor')

  await pressButton('Share the skipped rows')

  expect(services.sharing.shareFile.mock.lastCall[0].content).toBe(
    '\ufeffRow,Name,Reason\r\n5,Dr. Anil Rao,"Tier: “Gold” is not A, B or C."',
  )
})
