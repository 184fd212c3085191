import { and, count, countDistinct, eq, gte, min, sql } from 'drizzle-orm'
import { countWhere, isCallInScope } from '@/entities/report'
import { calls, collateralVersions, formAnswers, viewEvents, type Executor } from '@/shared/database'
import type { ReportScope } from '@/shared/navigation'

const MIN_VIEW_SECONDS = 1

// A literal, so that SQLite matches the partial index `view_events_liked`.
const isLiked = sql`view_events.liked = 1`
const isEventOfCall = eq(viewEvents.callId, calls.id)

const groupColumns = {
  collateralId: viewEvents.collateralId,
  specialty: calls.doctorSpecialty,
  doctorClass: calls.doctorClass,
  slideIndex: viewEvents.slideIndex,
}

/** Returns the view count and time per slide, specialty and class. */
export function sumViews(executor: Executor, scope: ReportScope) {
  return executor
    .select({
      ...groupColumns,
      version: viewEvents.collateralVersion,
      viewCount: count(),
      seconds: sql<number>`sum(${viewEvents.seconds})`,
    })
    .from(calls)
    .innerJoin(viewEvents, isEventOfCall)
    .where(and(isCallInScope(scope), gte(viewEvents.seconds, MIN_VIEW_SECONDS)))
    .groupBy(...Object.values(groupColumns), viewEvents.collateralVersion)
}

/** Returns the number of calls with a like per slide, specialty and class. */
export function countLikes(executor: Executor, scope: ReportScope) {
  return executor
    .select({
      ...groupColumns,
      version: min(viewEvents.collateralVersion),
      likeCount: countDistinct(calls.id),
    })
    .from(calls)
    .innerJoin(viewEvents, and(isEventOfCall, isLiked))
    .leftJoin(
      collateralVersions,
      and(
        eq(collateralVersions.collateralId, viewEvents.collateralId),
        eq(collateralVersions.version, viewEvents.collateralVersion),
      ),
    )
    .where(isCallInScope(scope))
    .groupBy(
      ...Object.values(groupColumns),
      sql`coalesce(${collateralVersions.sha256}, ${viewEvents.collateralVersion})`,
    )
}

export async function countDoctorsWithLikes(executor: Executor, scope: ReportScope): Promise<number> {
  const row = await executor
    .select({ doctorCount: countDistinct(calls.doctorId) })
    .from(calls)
    .innerJoin(viewEvents, and(isEventOfCall, isLiked))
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
