import { act, fireEvent, screen } from '@testing-library/react-native'
import { createPublishedCollateral } from '@test/collateralFactories'
import { createTestApp } from '@test/createTestApp'
import { installFakeContentServer } from '@test/installFakeContentServer'

const CONTENT = 'x'.repeat(2000)

async function renderLibrary(itemFieldsList, connectionType = 'wifi') {
  const { services, database, renderScreen } = await createTestApp({ device: { connectionType } })
  const { publishedFiles } = installFakeContentServer(services)
  for (const fields of itemFieldsList) {
    const { id } = await createPublishedCollateral(database, {
      content: CONTENT,
      isDownloaded: false,
      ...fields,
    })
    publishedFiles.set(id, { version: 1, content: CONTENT })
  }
  await renderScreen('Tabs', { screen: 'Library' })
  return { services, collateralIds: [...publishedFiles.keys()] }
}

async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await act(async () => {
    fireEvent.press(control)
  })
}

test('an empty library says where content comes from', async () => {
  await renderLibrary([])

  expect(await screen.findByText('No content yet')).toBeOnTheScreen()
})

test("search finds an item by a slide's title", async () => {
  await renderLibrary([{ title: 'Story', slideFields: [{ title: 'Renal dosing' }] }, { title: 'Guide' }])

  fireEvent.changeText(await screen.findByRole('searchbox'), 'renal')

  expect(screen.getByText('Story')).toBeOnTheScreen()
  expect(screen.queryByText('Guide')).toBeNull()
})

test.each([
  ['Type', 'Video', { type: 'video' }],
  ['Product', 'Glycora', { products: ['Glycora'] }],
  ['Tag', 'Elderly care', { tags: ['Elderly care'] }],
])('the %s filter keeps only the items with %s', async (facetName, optionName, fields) => {
  await renderLibrary([{ title: 'Story', ...fields }, { title: 'Guide' }])

  await pressControl(facetName)
  await pressControl(optionName, 'checkbox')
  await pressControl('Done')

  expect(screen.getByText('Story')).toBeOnTheScreen()
  expect(screen.queryByText('Guide')).toBeNull()
})

test('a video card displays its duration', async () => {
  await renderLibrary([
    { type: 'video', format: 'video', slideFields: [{ kind: 'video', durationSeconds: 130 }] },
  ])

  expect(await screen.findByText(/^Video · 2:10/)).toBeOnTheScreen()
})

test('download all stores every item and reports the storage used', async () => {
  await renderLibrary([{}, {}])

  await pressControl('Download all')

  expect(await screen.findByText('2 downloads use 5 kB on this device')).toBeOnTheScreen()
})

test('download all asks first on a cellular connection', async () => {
  await renderLibrary([{}, {}], 'cellular')

  await pressControl('Download all')

  expect(await screen.findByText(/These 2 items come to 4 kB/)).toBeOnTheScreen()
})

test('a removed item reads as not downloaded', async () => {
  await renderLibrary([{ title: 'Story', isDownloaded: true }])

  await pressControl('Options for Story')
  await pressControl('Remove download')

  expect(await screen.findByRole('button', { name: /Not downloaded/ })).toBeOnTheScreen()
})

test("an item's sheet shares its link", async () => {
  const { services, collateralIds } = await renderLibrary([{ title: 'Story' }])
  await pressControl('Options for Story')

  await pressControl('Share link')

  expect(services.sharing.shareText).toHaveBeenCalledWith(`callora://collateral/${collateralIds[0]}`)
})

test('offline, a tap on a missing item explains why it does not open', async () => {
  await renderLibrary([{}], 'none')

  await pressControl(/Not available offline/)

  expect(await screen.findByRole('alert')).toHaveTextContent(/not available offline/)
})
