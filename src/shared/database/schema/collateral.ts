import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { calls } from './calls'
import { booleanColumn, listColumn, pulledColumns } from './columns'

export const COLLATERAL_TYPES = ['presentation', 'brochure', 'document', 'picture', 'video', 'form'] as const

/** A rectangle in fractions of the slide, with either `targetIndex` or the collateral ID `formId`. */
export interface Hotspot {
  x: number
  y: number
  w: number
  h: number
  targetIndex?: number | null
  formId?: string | null
}

export interface FormFieldDefinition {
  kind: 'text' | 'singleChoice' | 'multipleChoice' | 'rating'
  question: string
  options?: string[]
}

export const collateral = sqliteTable('collateral', {
  ...pulledColumns,
  title: text().notNull(),
  type: text({ enum: COLLATERAL_TYPES }).notNull(),
  products: listColumn(),
  specialties: listColumn(),
  tags: listColumn(),
  priority: integer().notNull(),
  fileKey: text().notNull(),
  version: integer().notNull(),
  sizeBytes: integer().notNull(),
  status: text({ enum: ['draft', 'published', 'archived'] }).notNull(),
  approvalCode: text(),
  /** The last date on which the item may be shown. */
  expiryDate: text(),
  /** Data URI of the cover image. */
  thumbnail: text(),
  updatedAt: text().notNull(),
})
export type Collateral = typeof collateral.$inferSelect

const versionColumns = {
  id: text().primaryKey(),
  collateralId: text()
    .notNull()
    .references(() => collateral.id, { onDelete: 'cascade' }),
  version: integer().notNull(),
}

export const collateralVersions = sqliteTable(
  'collateral_versions',
  {
    ...versionColumns,
    format: text({ enum: ['package', 'pdf', 'image', 'video', 'form'] }).notNull(),
    sha256: text().notNull(),
    sizeBytes: integer().notNull(),
    publishedAt: text().notNull(),
  },
  table => [index('collateral_versions_version').on(table.collateralId, table.version)],
)
export type CollateralVersion = typeof collateralVersions.$inferSelect

/** Holds the slides of every published version, for outdated local copies and for history. */
export const slides = sqliteTable(
  'slides',
  {
    ...versionColumns,
    /** Starts at 1. */
    index: integer().notNull(),
    kind: text({ enum: ['html', 'image', 'pdf', 'video', 'form'] }).notNull(),
    /** The path inside the package, or the name under which a single file is stored. */
    file: text().notNull(),
    page: integer(),
    title: text().notNull().default(''),
    topics: listColumn(),
    hotspots: listColumn<Hotspot>(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSeconds: integer(),
    formFields: listColumn<FormFieldDefinition>(),
  },
  table => [index('slides_version').on(table.collateralId, table.version, table.index)],
)
export type Slide = typeof slides.$inferSelect

/** Device only. `path` is a `FileSystem` directory. */
export const localCopies = sqliteTable('local_copies', {
  collateralId: text().primaryKey(),
  version: integer().notNull(),
  path: text().notNull(),
  /** The total size of the files in `path`. */
  sizeBytes: integer().notNull().default(0),
})
export type LocalCopy = typeof localCopies.$inferSelect

/** Device only: the downloads that the user requested and that have not succeeded yet. */
export const downloadRequests = sqliteTable('download_requests', {
  collateralId: text().primaryKey(),
})

/**
 * Device only: the checkpoint of the slide on screen. It moves to `viewEvents` once it is final,
 * because the server never updates a view event.
 */
export const viewCheckpoints = sqliteTable('view_checkpoints', {
  id: text().primaryKey(),
  callId: text().references(() => calls.id, { onDelete: 'cascade' }),
  repId: text().notNull(),
  collateralId: text().notNull(),
  collateralVersion: integer().notNull(),
  slideIndex: integer().notNull(),
  startedAt: text().notNull(),
  seconds: integer().notNull(),
  liked: booleanColumn().notNull(),
})
export type ViewCheckpoint = typeof viewCheckpoints.$inferSelect
