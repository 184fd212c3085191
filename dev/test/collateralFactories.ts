import { eq } from 'drizzle-orm'
import { sha256 } from 'js-sha256'
import { collateral, collateralVersions, localCopies, slides } from '@/shared/database'
import { defineFactory, UPDATED_AT } from './database'

export const createCollateral = defineFactory(collateral, () => ({
  title: 'Tensora core story',
  type: 'presentation',
  priority: 0,
  fileKey: 'deck.zip',
  version: 1,
  sizeBytes: 1000,
  status: 'published',
  updatedAt: UPDATED_AT,
}))

const createCollateralVersion = defineFactory(collateralVersions, () => ({
  version: 1,
  format: 'package',
  sha256: '0'.repeat(64),
  sizeBytes: 1000,
  publishedAt: UPDATED_AT,
}))

export const createSlide = defineFactory(slides, () => ({
  version: 1,
  index: 1,
  kind: 'image',
  file: 'slide.png',
  width: 1024,
  height: 768,
}))

export const createLocalCopy = defineFactory(localCopies, () => ({ version: 1, path: 'copy' }))

export function updateCollateral(database, collateralId, fields) {
  return database.runTransaction(executor =>
    executor.update(collateral).set(fields).where(eq(collateral.id, collateralId)),
  )
}

/** Stores the records of a published version whose file holds `content`, as a pull does. */
export async function addPublishedVersion(
  database,
  collateralId,
  { version = 1, content = 'content', format = 'package', slideFields = [{}] } = {},
) {
  const sizeBytes = content.length
  await createCollateralVersion(database, {
    collateralId,
    version,
    format,
    sizeBytes,
    sha256: sha256(content),
  })
  for (const [offset, fields] of slideFields.entries()) {
    await createSlide(database, { collateralId, version, index: offset + 1, ...fields })
  }
  await updateCollateral(database, collateralId, { version, sizeBytes })
}

/** Creates an item with version 1, its slides and, unless `isDownloaded` is false, its local copy. */
export async function createPublishedCollateral(
  database,
  { content, format, slideFields, isDownloaded = true, ...fields } = {},
) {
  const item = await createCollateral(database, fields)
  await addPublishedVersion(database, item.id, { content, format, slideFields })
  if (isDownloaded) {
    await createLocalCopy(database, { collateralId: item.id })
  }
  return item
}
