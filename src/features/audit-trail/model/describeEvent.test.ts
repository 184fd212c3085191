import { buildAuditEvent } from '@test/auditFactories'
import { buildAuditCsv } from './buildAuditCsv'
import { describeEvent } from './describeEvent'
import { listFieldChanges } from './fieldChanges'
import { summarizeEvent } from './summarizeEvent'

const HOTSPOT = { x: 0.1, y: 0.2, w: 0.3, h: 0.4, targetIndex: 2 }

const buildEdit = (field, oldValue, newValue, fields = {}) =>
  buildAuditEvent({ oldValues: { [field]: oldValue }, newValues: { [field]: newValue }, ...fields })

test.each([
  ['class', 'B', 'A', 'Class changed'],
  ['active', true, false, 'Disabled'],
  ['active', false, true, 'Enabled'],
  ['status', 'archived', 'published', 'Restored'],
  ['slides.1.title', null, 'Dosing', 'Slides changed'],
  ['checksum', 'a1', 'b2', 'Slides changed'],
  ['position', null, { lat: 12, lng: 77 }, 'Location tagged'],
  ['deletedAt', null, '2026-01-01T00:00:00Z', 'Deleted'],
  ['isRetired', true, false, 'Restored'],
  ['version', 1, 2, 'Published'],
  ['clinic', '', 'Lakeview', 'Details changed'],
])('a change of %s from %j to %j is labeled "%s"', (field, oldValue, newValue, expectedLabel) => {
  expect(describeEvent(buildEdit(field, oldValue, newValue)).kindLabel).toBe(expectedLabel)
})

test('a doctor is labeled as deactivated, not disabled', () => {
  expect(describeEvent(buildEdit('active', true, false, { recordType: 'doctor' })).kindLabel).toBe(
    'Deactivated',
  )
})

test('a re-tag states the distance moved', () => {
  const event = buildEdit('position', { lat: 12, lng: 77 }, { lat: 12.01, lng: 77 })

  expect(describeEvent(event).distanceLabel).toBe('Moved 1.1\u00a0km')
})

test('a list change is summarized by its differences', () => {
  const event = buildEdit('interests', ['Tensora', 'Asthma'], ['Tensora', 'Hypertension'])

  expect(summarizeEvent(event)).toEqual(['Interests: added Hypertension · removed Asthma'])
})

test('a stock movement is summarized by its quantity, lot and representative', () => {
  const event = buildAuditEvent({
    action: 'insert',
    recordType: 'stockMovement',
    newValues: { qty: 40, lotNumber: 'T2611', repId: 'user-2' },
    names: { 'user-2': 'Rahul Das' },
  })

  expect(summarizeEvent(event)).toEqual(['40 units of lot T2611 · Rahul Das'])
})

test('a reference is displayed as a name', () => {
  const event = buildEdit('ownerId', 'user-1', 'user-2', { names: { 'user-2': 'Rahul Das' } })

  expect(listFieldChanges(event)).toMatchObject([{ oldText: 'Unknown', newText: 'Rahul Das' }])
})

test('a slide edit is summarized with its slide number and both values', () => {
  expect(summarizeEvent(buildEdit('slides.3.title', 'Dosing', 'Safety'))).toEqual([
    'Slide 3 title from Dosing to Safety',
  ])
})

test.each([
  ['hotspots', HOTSPOT, 'Opens slide 2 (left 10%, top 20%, size 30% × 40%)'],
  [
    'formFields',
    { kind: 'singleChoice', question: 'Useful?', options: ['Yes', 'No'] },
    'Useful? (one of Yes / No)',
  ],
])('an item of %s is formatted as text', (property, item, expectedText) => {
  expect(listFieldChanges(buildEdit(`slides.1.${property}`, null, [item]))).toMatchObject([
    { newText: expectedText },
  ])
})

test.each([
  ['title', null, 'Dosing', 'Slide 2 title: Dosing'],
  ['topics', null, ['Asthma'], 'Slide 2 topics: added Asthma'],
  ['hotspots', null, [HOTSPOT, HOTSPOT], 'Slide 2 hotspots: added 2'],
  ['hotspots', [HOTSPOT], null, 'Slide 2 hotspots: removed 1'],
  ['hotspots', [HOTSPOT], [{ ...HOTSPOT, x: 0.5 }], 'Slide 2 hotspots: edited'],
])("a change of a slide's %s from %j to %j is summarized", (property, oldValue, newValue, expectedLine) => {
  expect(summarizeEvent(buildEdit(`slides.2.${property}`, oldValue, newValue))).toEqual([expectedLine])
})

test('a hotspot names its form by title', () => {
  const hotspot = { ...HOTSPOT, targetIndex: null, formId: 'form-1' }
  const event = buildEdit('slides.1.hotspots', null, [hotspot], { names: { 'form-1': 'Survey' } })

  expect(listFieldChanges(event)[0].newText).toMatch(/^Opens Survey /)
})

test('slides are listed by index', () => {
  const newValues = { 'slides.10.title': 'Summary', 'slides.2.hotspots': [HOTSPOT] }

  const changes = listFieldChanges(buildAuditEvent({ oldValues: {}, newValues }))

  expect(changes.map(({ label }) => label)).toEqual(['Slide 2 hotspots', 'Slide 10 title'])
})

test('a masked field is listed without values', () => {
  expect(listFieldChanges(buildEdit('password', null, null))).toMatchObject([
    { oldText: null, newText: 'Changed' },
  ])
})

test('an insertion omits its empty fields', () => {
  expect(listFieldChanges(buildEdit('tags', null, [], { action: 'insert' }))).toEqual([])
})

test('the export has one row for each changed field', () => {
  const event = buildAuditEvent({
    oldValues: { name: 'Asha', active: true },
    newValues: { name: 'Usha', active: false },
  })

  expect(buildAuditCsv([event]).map(row => row.slice(6, 9))).toEqual([
    ['Field', 'Old value', 'New value'],
    ['Name', 'Asha', 'Usha'],
    ['Active', 'Yes', 'No'],
  ])
})
