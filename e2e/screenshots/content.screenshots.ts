import {
  captureScreen,
  captureState,
  createPackage,
  expect,
  publishCollateral,
  readDemoFile,
  signIn,
  test,
} from '../support'
import {
  deferUploads,
  dragOnSlide,
  getRow,
  openSlideEditor,
  pickDocument,
  uploadFile,
} from '../support/contentAdmin'
import { getButton } from '../support/doctors'

const NARROW_VIEWPORT = { width: 320, height: 640 }

test('content list and item', async ({ page, demo }) => {
  await signIn(page, demo.admin)
  await expect(getRow(page, 'Tensora core story')).toBeVisible()
  await captureScreen(page, 'content/list')
  await getRow(page, 'Tensora core story').click()
  await expect(getButton(page, 'Publish')).toBeVisible()
  await captureScreen(page, 'content/item')
  await getButton(page, 'Publish').click()
  await captureState(page, 'content/publish')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'More actions').click()
  await captureState(page, 'content/menu')
  await getRow(page, 'Withdraw it').click()
  await captureState(page, 'content/archive')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'More actions').click()
  await getRow(page, 'Discard draft').click()
  await captureState(page, 'content/discard')
  await getButton(page, 'Cancel').click()
  await getRow(page, 'Replace file').click()
  await captureState(page, 'content/replace-file')
  await getButton(page, 'Close').click()
  await getRow(page, 'Version history').click()
  await captureScreen(page, 'content/versions')
  await getButton(page, 'Republish version 2').click()
  await captureState(page, 'content/republish')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'Back').click()
  await getButton(page, 'Edit details').click()
  await captureScreen(page, 'content/details')
  await getButton(page, 'Remove expiry date').scrollIntoViewIfNeeded()
  await captureState(page, 'content/details-end')
  await getButton(page, 'Back').click()
  await page.setViewportSize(NARROW_VIEWPORT)
  await captureState(page, 'content/item-narrow')
  await getButton(page, 'Back').click()
  await captureState(page, 'content/list-narrow')
  await page.getByRole('searchbox').fill('xyz')
  await captureState(page, 'content/list-no-results')
})

test('content slides', async ({ page, demo, device }) => {
  await signIn(page, demo.admin)
  await getRow(page, 'Tensora core story').click()
  await expect(getButton(page, 'Preview')).toBeVisible()
  await device.setConnectionType('none')
  await getButton(page, 'Preview').click()
  await captureState(page, 'content/preview-offline')
  await device.setConnectionType('wifi')
  await getButton(page, 'Try again').click()
  await expect(getButton(page, 'Like')).toBeVisible()
  await captureState(page, 'content/preview')
  await getButton(page, 'Exit presentation').click()
  await getRow(page, 'Titles, topics and hotspots').click()
  await captureScreen(page, 'content/slides')
  await getButton(page, 'Back').click()
  await openSlideEditor(page, '1. ')
  await dragOnSlide(page, [0.55, 0.3], [0.92, 0.7])
  await captureState(page, 'content/hotspot-target')
  await page.getByRole('radio', { name: 'Slide 3' }).click()
  await captureScreen(page, 'content/slide-editor')
  await page.setViewportSize(NARROW_VIEWPORT)
  await getButton(page, 'Delete hotspot').scrollIntoViewIfNeeded()
  await captureState(page, 'content/slide-editor-narrow')
})

test('content upload', async ({ page, team, device }) => {
  const resumeUploads = await deferUploads(page)
  await signIn(page, team.admin)
  await expect(getButton(page, 'Add content')).toBeVisible()
  await captureState(page, 'content/list-empty')
  await getButton(page, 'Add content').click()
  await captureState(page, 'content/add')
  await pickDocument(page, readDemoFile('glycora-dosing-guide.pdf'))
  await captureState(page, 'content/upload-form')
  await getButton(page, 'Upload').click()
  await captureState(page, 'content/uploading')
  await device.setConnectionType('none')
  await captureState(page, 'content/upload-failed')
  await device.launchApp()
  await expect(page.getByRole('heading', { name: 'You are offline' })).toBeVisible()
  await captureState(page, 'content/list-offline')
  await device.setConnectionType('wifi')
  resumeUploads()
  const name = 'Tensora and Glycora combined launch presentation for cardiologists, final revision.zip'
  await uploadFile(page, { ...createPackage({ 'a.html': '' }, { slides: [{ file: 'study.html' }] }), name })
  await getRow(page, 'File not accepted').click()
  await captureState(page, 'content/item-failed')
})

test('content that is expired, archived or processing', async ({ page, server, team }) => {
  const title = 'Tensora and Glycora combined launch presentation for cardiologists and nephrologists'
  await publishCollateral(server, team.admin, { title })
  await server.queryRows('update collateral set expiry_date = current_date - 2')
  const archivedItem = await publishCollateral(server, team.admin, { title: 'Winter campaign' })
  const replacedItem = await publishCollateral(server, team.admin, { title: 'Dosing guide' })
  const api = await server.createApiClient(team.admin)
  await api.post(`/collateral/${archivedItem.id}/archive`)
  await api.put(`/collateral/${replacedItem.id}/draft/details`, replacedItem)
  await server.queryRows(
    "update collateral_drafts set processing_state = 'processing', attempt_started_at = now()",
  )
  await signIn(page, team.admin)
  await expect(getRow(page, title)).toBeVisible()
  await captureScreen(page, 'content/list-states')
  for (const state of ['Expired', 'Archived', 'Processing']) {
    await getRow(page, state).click()
    await expect(getButton(page, 'Preview')).toBeVisible()
    await captureState(page, `content/item-${state.toLowerCase()}`)
    await getButton(page, 'Back').click()
  }
})

test('content form builder', async ({ page, demo }) => {
  await signIn(page, demo.admin)
  await getButton(page, 'Add content').click()
  await getRow(page, 'Questions to ask').click()
  await getButton(page, 'Save form').click()
  await captureState(page, 'content/form-errors')
  await getButton(page, 'Back').click()
  await getRow(page, 'Visit feedback').click()
  await getRow(page, '4 questions').click()
  await captureScreen(page, 'content/form')
  await getButton(page, 'Add question').click()
  await captureState(page, 'content/form-add-question')
})
