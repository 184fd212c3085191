import { buildWorkingCopy } from '@test/createAdminApp'
import { listEntries } from './listEntries'

const ITEMS = [
  buildWorkingCopy({ id: 'archived', status: 'archived', hasDraft: false }),
  buildWorkingCopy({ id: 'draft', approvalCode: 'TEN-0142' }),
  buildWorkingCopy({ id: 'edited', status: 'published' }),
  buildWorkingCopy({ id: 'published', status: 'published', hasDraft: false }),
]

function listIds({ uploads = [], segment = 'all', searchText = '' }) {
  return listEntries(ITEMS, uploads, { segment, searchText }).map(({ item, upload }) => (item ?? upload).id)
}

test('new uploads are first and archived items last', () => {
  expect(listIds({ uploads: [{ id: 'upload', title: 'Guide' }] })).toEqual([
    'upload',
    'draft',
    'edited',
    'published',
    'archived',
  ])
})

test.each([
  ['drafts', ['draft', 'edited']],
  ['published', ['edited', 'published']],
  ['archived', ['archived']],
])('the %s segment lists %j', (segment, expectedIds) => {
  expect(listIds({ segment })).toEqual(expectedIds)
})

test('an item whose file is being replaced is listed once, as a draft', () => {
  expect(listIds({ segment: 'drafts', uploads: [{ id: 'upload', collateralId: 'published' }] })).toEqual([
    'draft',
    'edited',
    'published',
  ])
})

test('an upload that has created its item is listed once', () => {
  expect(listIds({ segment: 'drafts', uploads: [{ id: 'draft', title: 'Guide' }] })).toEqual([
    'draft',
    'edited',
  ])
})

test('search matches the approval code', () => {
  expect(listIds({ searchText: 'ten-0142' })).toEqual(['draft'])
})
