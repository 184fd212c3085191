import { and, desc, eq, min, sql } from 'drizzle-orm'
import {
  calls,
  collateral,
  isCountedCall,
  isDraftCall,
  sampleLines,
  slides,
  viewEvents,
  type Call,
  type Executor,
  type SampleLine,
} from '@/shared/database'
import { sumBy } from '@/shared/lib'

export function findCall(executor: Executor, callId: string): Promise<Call | undefined> {
  return executor.select().from(calls).where(eq(calls.id, callId)).get()
}

export function findOpenCall(executor: Executor): Promise<Call | undefined> {
  return executor.select().from(calls).where(isDraftCall).get()
}

export function listSampleLines(executor: Executor, callId: string): Promise<SampleLine[]> {
  return executor
    .select()
    .from(sampleLines)
    .where(eq(sampleLines.callId, callId))
    .orderBy(sampleLines.product)
}

/** The view events of one slide in one call. A joined field is null if the device lacks the collateral. */
export interface ViewedSlide {
  collateralId: string
  collateralVersion: number | null
  collateralTitle: string | null
  products: string[] | null
  slideIndex: number
  title: string | null
  topics: string[] | null
  seconds: number
  liked: boolean
}

/** Returns each slide once, in the order of its first view. */
export function listViewedSlides(executor: Executor, callId: string): Promise<ViewedSlide[]> {
  const { collateralId, collateralVersion, slideIndex } = viewEvents
  return executor
    .select({
      collateralId,
      collateralVersion,
      collateralTitle: collateral.title,
      products: collateral.products,
      slideIndex,
      title: slides.title,
      topics: slides.topics,
      seconds: sql<number>`sum(${viewEvents.seconds})`,
      liked: sql`max(${viewEvents.liked})`.mapWith(Boolean),
    })
    .from(viewEvents)
    .leftJoin(collateral, eq(collateral.id, collateralId))
    .leftJoin(
      slides,
      and(
        eq(slides.collateralId, collateralId),
        eq(slides.version, collateralVersion),
        eq(slides.index, slideIndex),
      ),
    )
    .where(eq(viewEvents.callId, callId))
    .groupBy(collateralId, collateralVersion, slideIndex)
    .orderBy(min(viewEvents.startedAt))
}

export type LastCallSummary = Pick<
  Call,
  'id' | 'callDate' | 'note' | 'feedbackScore' | 'productsDiscussed'
> & {
  sampleCount: number
  /** An untitled slide contributes the title of its collateral. */
  likedSlideTitles: string[]
}

export async function findLastCallSummary(
  executor: Executor,
  doctorId: string,
): Promise<LastCallSummary | undefined> {
  const { id, callDate, note, feedbackScore, productsDiscussed } = calls
  const call = await executor
    .select({ id, callDate, note, feedbackScore, productsDiscussed })
    .from(calls)
    .where(and(eq(calls.doctorId, doctorId), isCountedCall))
    .orderBy(desc(callDate), desc(calls.checkInAt))
    .limit(1)
    .get()
  if (!call) {
    return undefined
  }
  const likedSlides = (await listViewedSlides(executor, call.id)).filter(slide => slide.liked)
  return {
    ...call,
    sampleCount: sumBy(await listSampleLines(executor, call.id), line => line.qty),
    likedSlideTitles: [...new Set(likedSlides.flatMap(slide => slide.title || slide.collateralTitle || []))],
  }
}
