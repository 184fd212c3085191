import type { ApiSchemas } from '@/shared/api'

/** A collateral item as its admin edits it: the draft if there is one, otherwise the latest version. */
export type WorkingCopy = ApiSchemas['CollateralResponse']
export type WorkingCopySummary = ApiSchemas['CollateralListResponse']['items'][number]
export type WorkingCopySlide = WorkingCopy['slides'][number]
