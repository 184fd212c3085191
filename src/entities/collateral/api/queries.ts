import { and, desc, eq, getTableColumns, inArray, max, sql, type SQL } from 'drizzle-orm'
import moment from 'moment'
import {
  collateral,
  collateralVersions,
  doctors,
  isAvailableCollateral,
  localCopies,
  slides,
  type Collateral,
  type Executor,
  type Slide,
} from '@/shared/database'
import { getToday } from '@/shared/lib'
import { suggestCollateral, type SuggestedCollateral } from '../model/suggestions'

const NEW_ITEM_DAY_COUNT = 7

export interface CollateralSummary extends Collateral {
  /** The version that can be presented offline. */
  localVersion: number | null
  /** The directory of the local copy. A form needs none, because its fields arrive with sync. */
  localPath: string | null
  /** Whether the first version was published in the last `NEW_ITEM_DAY_COUNT` days. */
  isNew: boolean
  slideCount: number
  /** Null unless the item is a video. */
  durationSeconds: number | null
  slideTitles: string[]
  slideTopics: string[]
}

const isPublishedVersion = (table: typeof slides | typeof collateralVersions) =>
  and(eq(table.collateralId, collateral.id), eq(table.version, collateral.version))

/** Aggregates in SQL, because mapping a row for each slide would take most of the time of a large library. */
async function summarizeSlides(executor: Executor, condition: SQL | undefined) {
  const rows = await executor
    .select({
      collateralId: collateral.id,
      titles: sql`json_group_array(${slides.title})`.mapWith((json: string): string[] => JSON.parse(json)),
      topics: sql`json_group_array(json(${slides.topics}))`.mapWith((json: string): string[] =>
        JSON.parse(json).flat(),
      ),
      durationSeconds: max(slides.durationSeconds),
    })
    .from(collateral)
    .innerJoin(slides, isPublishedVersion(slides))
    .where(condition)
    .groupBy(collateral.id)
  return new Map(rows.map(row => [row.collateralId, row]))
}

/** Returns the items that are published and not expired on `date`, by priority and then by title. */
export async function listAvailableCollateral(
  executor: Executor,
  { date = getToday(), collateralIds }: { date?: string; collateralIds?: string[] } = {},
): Promise<CollateralSummary[]> {
  const condition = and(isAvailableCollateral(date), collateralIds && inArray(collateral.id, collateralIds))
  const rows = await executor
    .select({
      ...getTableColumns(collateral),
      format: collateralVersions.format,
      publishedAt: collateralVersions.publishedAt,
      localVersion: localCopies.version,
      localPath: localCopies.path,
    })
    .from(collateral)
    .leftJoin(collateralVersions, isPublishedVersion(collateralVersions))
    .leftJoin(localCopies, eq(localCopies.collateralId, collateral.id))
    .where(condition)
    .orderBy(desc(collateral.priority), collateral.title)
  const slideSummaries = await summarizeSlides(executor, condition)
  const newSinceMs = moment(date)
    .subtract(NEW_ITEM_DAY_COUNT - 1, 'days')
    .valueOf()

  return rows.map(({ format, publishedAt, ...row }) => {
    const { titles = [], topics = [], durationSeconds = null } = slideSummaries.get(row.id) ?? {}
    return {
      ...row,
      localVersion: format === 'form' ? row.version : row.localVersion,
      isNew: row.version === 1 && publishedAt !== null && Date.parse(publishedAt) >= newSinceMs,
      slideCount: titles.length,
      durationSeconds: format === 'video' ? durationSeconds : null,
      slideTitles: titles,
      slideTopics: [...new Set(topics)],
    }
  })
}

export async function findAvailableCollateral(
  executor: Executor,
  collateralId: string,
  date?: string,
): Promise<CollateralSummary | undefined> {
  const [item] = await listAvailableCollateral(executor, { date, collateralIds: [collateralId] })
  return item
}

/** Returns the doctor's suggested playlist, with the reasons for each item. */
export async function listSuggestedCollateral(
  executor: Executor,
  doctorId: string,
): Promise<SuggestedCollateral<CollateralSummary>[]> {
  const doctor = await executor.select().from(doctors).where(eq(doctors.id, doctorId)).get()
  return doctor ? suggestCollateral(await listAvailableCollateral(executor), doctor) : []
}

export function listSlides(executor: Executor, collateralId: string, version: number): Promise<Slide[]> {
  return executor
    .select()
    .from(slides)
    .where(and(eq(slides.collateralId, collateralId), eq(slides.version, version)))
    .orderBy(slides.index)
}
