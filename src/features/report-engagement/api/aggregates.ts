import { and, count, countDistinct, eq, min, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import { countWhere, isCallInScope } from '@/entities/report'
import {
  calls,
  collateralVersions,
  formAnswers,
  viewEvents,
  viewSummaries,
  type Executor,
} from '@/shared/database'
import type { ReportScope } from '@/shared/navigation'

const MIN_VIEW_SECONDS = 1

// A literal, so that SQLite matches the partial index `view_events_liked`.
const isLikeInCall = and(eq(viewEvents.callId, calls.id), sql`view_events.liked = 1`)

const segmentColumns = { specialty: calls.doctorSpecialty, doctorClass: calls.doctorClass }

/** Concatenates the comma-separated integers of a group's rows. */
function concatIntegers(column: SQLiteColumn) {
  return sql`group_concat(${column})`.mapWith((text: string): number[] => JSON.parse(`[${text}]`))
}

/** `slideIndexes` and `durations` have one element per view. */
function sumViewsBySlide(slideIndexes: number[], durations: number[]) {
  const totalsByIndex = new Map<number, { slideIndex: number; viewCount: number; seconds: number }>()
  slideIndexes.forEach((slideIndex, viewIndex) => {
    const seconds = durations[viewIndex]!
    if (seconds >= MIN_VIEW_SECONDS) {
      const totals = totalsByIndex.get(slideIndex) ?? { slideIndex, viewCount: 0, seconds: 0 }
      totals.viewCount += 1
      totals.seconds += seconds
      totalsByIndex.set(slideIndex, totals)
    }
  })
  return [...totalsByIndex.values()]
}

/** Returns the view count and time per slide, specialty and class. */
export async function sumViews(executor: Executor, scope: ReportScope) {
  const columns = {
    collateralId: viewSummaries.collateralId,
    version: viewSummaries.collateralVersion,
    ...segmentColumns,
  }
  const groups = await executor
    .select({
      ...columns,
      slideIndexes: concatIntegers(viewSummaries.slideIndexes),
      durations: concatIntegers(viewSummaries.seconds),
    })
    .from(calls)
    .innerJoin(viewSummaries, eq(viewSummaries.callId, calls.id))
    .where(isCallInScope(scope))
    .groupBy(...Object.values(columns))
  return groups.flatMap(({ slideIndexes, durations, ...group }) =>
    sumViewsBySlide(slideIndexes, durations).map(totals => ({ ...group, ...totals })),
  )
}

/** Returns the number of calls with a like per slide, specialty and class. */
export function countLikes(executor: Executor, scope: ReportScope) {
  const columns = {
    collateralId: viewEvents.collateralId,
    slideIndex: viewEvents.slideIndex,
    ...segmentColumns,
  }
  return executor
    .select({
      ...columns,
      version: min(viewEvents.collateralVersion),
      likeCount: countDistinct(calls.id),
    })
    .from(calls)
    .innerJoin(viewEvents, isLikeInCall)
    .leftJoin(
      collateralVersions,
      and(
        eq(collateralVersions.collateralId, viewEvents.collateralId),
        eq(collateralVersions.version, viewEvents.collateralVersion),
      ),
    )
    .where(isCallInScope(scope))
    .groupBy(
      ...Object.values(columns),
      sql`coalesce(${collateralVersions.sha256}, ${viewEvents.collateralVersion})`,
    )
}

export async function countDoctorsWithLikes(executor: Executor, scope: ReportScope): Promise<number> {
  const row = await executor
    .select({ doctorCount: countDistinct(calls.doctorId) })
    .from(calls)
    .innerJoin(viewEvents, isLikeInCall)
    .where(isCallInScope(scope))
    .get()
  return row!.doctorCount
}

/** Each response has one first answer, so a question's `firstAnswerCount` values add up to its responses. */
export function countAnswers(executor: Executor, scope: ReportScope) {
  const columns = {
    collateralId: formAnswers.collateralId,
    version: formAnswers.collateralVersion,
    question: formAnswers.question,
    answer: sql<string>`answer.value`,
  }
  return executor
    .select({ ...columns, answerCount: count(), firstAnswerCount: countWhere(sql`answer.key = 0`) })
    .from(calls)
    .innerJoin(formAnswers, eq(formAnswers.callId, calls.id))
    .crossJoin(sql`json_each(${formAnswers.answers}) as answer`)
    .where(isCallInScope(scope))
    .groupBy(...Object.values(columns))
}
