import type { Upload, WorkingCopySummary } from '@/entities/working-copy'
import { filterBySearchText } from '@/shared/lib'

export const SEGMENTS = ['all', 'drafts', 'published', 'archived'] as const
export type Segment = (typeof SEGMENTS)[number]

/** An item, possibly with the upload that replaces its file, or the upload of a new item. */
export type ListEntry = { item: WorkingCopySummary; upload?: Upload } | { item?: undefined; upload: Upload }

function isInSegment({ item, upload }: ListEntry, segment: Segment): boolean {
  if (segment === 'drafts') {
    return upload !== undefined || item?.hasDraft === true
  }
  return segment === 'all' || item?.status === segment
}

function getSearchableText({ item, upload }: ListEntry): string {
  return item
    ? [item.title, item.approvalCode, ...item.products, ...item.specialties, ...item.tags].join(' ')
    : upload.title
}

/** Orders new uploads first and archived items last. */
export function listEntries(
  items: WorkingCopySummary[],
  uploads: Upload[],
  { segment, searchText }: { segment: Segment; searchText: string },
): ListEntry[] {
  const sortedItems = [
    ...items.filter(item => item.status !== 'archived'),
    ...items.filter(item => item.status === 'archived'),
  ]
  // An upload whose response was lost may have created its item.
  const newUploads = uploads.filter(
    upload => !upload.collateralId && !items.some(item => item.id === upload.id),
  )
  const entries: ListEntry[] = [
    ...newUploads.map(upload => ({ upload })),
    ...sortedItems.map(item => ({ item, upload: uploads.find(upload => upload.collateralId === item.id) })),
  ]
  return filterBySearchText(
    entries.filter(entry => isInSegment(entry, segment)),
    searchText,
    getSearchableText,
  )
}
