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

export const createCollateralVersion = defineFactory(collateralVersions, () => ({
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
