import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { buildAuditEvent, buildAuditPage } from '@test/auditFactories'
import { createAdminApp } from '@test/createAdminApp'

const FIRST_PAGE = buildAuditPage([buildAuditEvent({ id: 2 })], { nextCursor: 2, totalCount: 2 })
const LAST_PAGE = buildAuditPage([buildAuditEvent({ recordName: 'Rahul Das' })], { totalCount: null })

const getPageAtCursor = ({ cursor }) => (cursor ? LAST_PAGE : FIRST_PAGE)

async function renderAuditLog(getPage, device = {}) {
  const { services, renderScreen } = await createAdminApp([], device, { '/audit/events': getPage })
  const shareFile = jest.spyOn(services.sharing, 'shareFile')
  await renderScreen('AuditLog')
  return { shareFile }
}

test('appends the next page', async () => {
  await renderAuditLog(getPageAtCursor)

  await userEvent.press(await screen.findByRole('button', { name: 'Show earlier changes' }))

  expect(await screen.findByText('Rahul Das')).toBeOnTheScreen()
})

test('filters by area', async () => {
  await renderAuditLog(({ recordType }) => (recordType === 'territory' ? buildAuditPage([]) : FIRST_PAGE))

  await userEvent.press(screen.getByRole('button', { name: 'Area' }))
  await userEvent.press(await screen.findByRole('radio', { name: 'Territories' }))

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen()
})

test('sends one request for a typed search', async () => {
  const searches = []
  await renderAuditLog(({ search }) => {
    searches.push(search)
    return search ? buildAuditPage([]) : LAST_PAGE
  })
  const searchField = screen.getByLabelText('Search by name')

  fireEvent.changeText(searchField, 'Ra')
  fireEvent.changeText(searchField, 'Rao')
  await screen.findByText('Nothing matches')

  expect(searches.filter(Boolean)).toEqual(['Rao'])
})

test('exports the pages that are not displayed', async () => {
  const { shareFile } = await renderAuditLog(getPageAtCursor)

  await userEvent.press(await screen.findByRole('button', { name: /Export/ }))

  await waitFor(() => expect(shareFile.mock.calls[0]?.[0].content).toContain('Rahul Das'))
})

test('refuses an export above the limit', async () => {
  await renderAuditLog(() => ({ ...FIRST_PAGE, totalCount: 20_001 }))

  await userEvent.press(await screen.findByRole('button', { name: /Export/ }))

  expect(await screen.findByText(/at most 20,000 changes/)).toBeOnTheScreen()
})

test('asks for a connection when offline', async () => {
  await renderAuditLog(getPageAtCursor, { connectionType: 'none' })

  expect(await screen.findByText('Connect to the internet to see who changed what.')).toBeOnTheScreen()
})
