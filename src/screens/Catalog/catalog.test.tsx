import { screen, userEvent, within } from '@testing-library/react-native'
import { createAdminApp } from '@test/createAdminApp'
import { createCatalogEntry } from '@test/database'
import { pressButton } from '@test/press'

async function renderProduct(fields = {}) {
  const app = await createAdminApp([], { connectionType: 'none' })
  const entry = await createCatalogEntry(app.database, fields)
  await app.renderScreen('CatalogEntry', { kind: 'product', entryId: entry.id })
  return { ...app, entry }
}

test('a brand that was typed but not added is saved', async () => {
  const { sendRequest } = await renderProduct({ competitorBrands: ['Pressol'] })
  await userEvent.paste(await screen.findByLabelText('Brand name'), 'Vasonil')

  await pressButton('Save product')

  expect(sendRequest.mock.calls[0][0].data).toEqual({
    competitorBrands: ['Pressol', 'Vasonil'],
    yearlySampleLimit: null,
    requiresSignature: false,
  })
})

test.each(['0', '1.5'])('the yearly limit %s is refused', async text => {
  await renderProduct()
  await userEvent.paste(await screen.findByLabelText('Yearly limit per doctor'), text)

  await pressButton('Save product')

  expect(await screen.findByText(/^Enter a whole number/)).toBeVisible()
})

test('retiring sends its request after the confirmation', async () => {
  const { sendRequest, entry } = await renderProduct()

  await pressButton('Retire Tensora')
  await userEvent.press(within(await screen.findByLabelText('Retire Tensora?')).getByText('Retire'))

  expect(sendRequest).toHaveBeenCalledWith({ method: 'POST', url: `/catalog/${entry.id}/retire` })
})
