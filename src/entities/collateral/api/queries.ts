import { and, desc, eq, getTableColumns } from 'drizzle-orm'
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
import { countDaysBetween, getToday, groupBy, toDateString } from '@/shared/lib'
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

/** Returns the items that are published and not expired on `date`, by priority and then by title. */
export async function listAvailableCollateral(
  executor: Executor,
  { date = getToday(), collateralId }: { date?: string; collateralId?: string } = {},
): Promise<CollateralSummary[]> {
  const condition = and(
    isAvailableCollateral(date),
    collateralId === undefined ? undefined : eq(collateral.id, collateralId),
  )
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
  const slideRows = await executor
    .select({
      collateralId: slides.collateralId,
      title: slides.title,
      topics: slides.topics,
      durationSeconds: slides.durationSeconds,
    })
    .from(collateral)
    .innerJoin(slides, isPublishedVersion(slides))
    .where(condition)
  const slidesByCollateralId = groupBy(slideRows, slide => slide.collateralId)

  return rows.map(({ format, publishedAt, ...row }) => {
    const itemSlides = slidesByCollateralId.get(row.id) ?? []
    return {
      ...row,
      localVersion: format === 'form' ? row.version : row.localVersion,
      isNew:
        row.version === 1 &&
        publishedAt !== null &&
        countDaysBetween(toDateString(publishedAt), date) < NEW_ITEM_DAY_COUNT,
      slideCount: itemSlides.length,
      durationSeconds: format === 'video' ? (itemSlides[0]?.durationSeconds ?? null) : null,
      slideTitles: itemSlides.map(slide => slide.title),
      slideTopics: [...new Set(itemSlides.flatMap(slide => slide.topics))],
    }
  })
}

export async function findAvailableCollateral(
  executor: Executor,
  collateralId: string,
  date?: string,
): Promise<CollateralSummary | undefined> {
  const [item] = await listAvailableCollateral(executor, { date, collateralId })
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
