import { screen } from '@testing-library/react-native'
import { buildWorkingCopy, createAdminApp } from '@test/createAdminApp'
import { pressButton } from '@test/press'

const MISSING_FILES = {
  kind: 'missingFile',
  totalCount: 3,
  findings: [{ target: 'shared/logo.png', sourceFile: 'intro/index.html', sourceFileCount: 2 }],
}

async function openItem(fields) {
  const item = buildWorkingCopy(fields)
  const app = await createAdminApp([item])
  await app.renderScreen('ContentItem', { collateralId: item.id })
  await screen.findByRole('button', { name: 'Preview' })
  return app
}

test('a package without findings reports no problems', async () => {
  await openItem({ layout: 'oce' })

  expect(screen.getByText('No problems found')).toBeOnTheScreen()
})

test('a single file has no package check', async () => {
  await openItem({ format: 'pdf', layout: null })

  expect(screen.queryByText('Package check')).toBeNull()
})

test('the confirmation of a publication counts the findings', async () => {
  await openItem({ findingGroups: [MISSING_FILES, { ...MISSING_FILES, kind: 'remoteResource' }] })

  await pressButton('Publish')

  expect(await screen.findByText(/found 6 problems/)).toBeOnTheScreen()
})

test('the shared report lists the findings and the omitted count', async () => {
  const { services } = await openItem({ title: 'Launch', findingGroups: [MISSING_FILES] })

  await pressButton('Share the package check')

  expect(services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Package check for “Launch”',
    '',
    '3 missing files',
    '- shared/logo.png',
    '  Used in intro/index.html and 1 other file',
    'And 2 more',
  ])
})
