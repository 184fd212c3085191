import { and, eq } from 'drizzle-orm'
import { findAvailableCollateral, listSlides, type CollateralSummary } from '@/entities/collateral'
import {
  calls,
  collateral,
  doctors,
  formAnswers,
  isAvailableCollateral,
  playlistItems,
  users,
  viewEvents,
  type Collateral,
  type Executor,
  type Slide,
} from '@/shared/database'
import { ANONYMOUS_CONTEXT, type SlideContext } from '../model/bridge'
import type { AnswersByQuestion } from '../model/viewer'

export type NextItem = Pick<Collateral, 'id' | 'title' | 'type' | 'thumbnail'>

/** The part of a presentation that comes from its call. */
interface CallState {
  context: SlideContext
  likedIndexes: number[]
  answers: AnswersByQuestion
  nextItem?: NextItem
}

export interface Presentation extends CallState {
  item: CollateralSummary
  /** The slides of the local version. Empty while the item is not on the device. */
  slides: Slide[]
}

async function getSlideContext(executor: Executor, callId: string): Promise<SlideContext> {
  const row = await executor
    .select({
      name: calls.doctorName,
      specialty: calls.doctorSpecialty,
      clinic: doctors.clinic,
      interests: doctors.interests,
      repName: users.name,
    })
    .from(calls)
    .innerJoin(users, eq(users.id, calls.repId))
    .leftJoin(doctors, eq(doctors.id, calls.doctorId))
    .where(eq(calls.id, callId))
    .get()
  if (!row) {
    return ANONYMOUS_CONTEXT
  }
  return {
    doctor: { name: row.name, specialty: row.specialty, clinic: row.clinic ?? '' },
    rep: { name: row.repName },
    interests: row.interests ?? [],
  }
}

async function getCallState(
  executor: Executor,
  callId: string,
  item: CollateralSummary,
  date: string,
): Promise<CallState> {
  const likes = await executor
    .select({ slideIndex: viewEvents.slideIndex, version: viewEvents.collateralVersion })
    .from(viewEvents)
    .where(
      and(eq(viewEvents.callId, callId), eq(viewEvents.collateralId, item.id), eq(viewEvents.liked, true)),
    )
  const answers = await executor
    .select()
    .from(formAnswers)
    .where(and(eq(formAnswers.callId, callId), eq(formAnswers.collateralId, item.id)))
  const playlist = await executor
    .select({
      id: collateral.id,
      title: collateral.title,
      type: collateral.type,
      thumbnail: collateral.thumbnail,
    })
    .from(playlistItems)
    .innerJoin(collateral, eq(collateral.id, playlistItems.collateralId))
    .where(and(eq(playlistItems.callId, callId), isAvailableCollateral(date)))
    .orderBy(playlistItems.sortOrder)
  const playlistIndex = playlist.findIndex(({ id }) => id === item.id)
  return {
    context: await getSlideContext(executor, callId),
    likedIndexes: likes.filter(like => like.version === item.localVersion).map(like => like.slideIndex),
    answers: new Map(answers.map(answer => [answer.question, answer.answers])),
    nextItem: playlistIndex === -1 ? undefined : playlist[playlistIndex + 1],
  }
}

/** Returns undefined for an item that is unknown, archived, or expired on `date`. */
export async function findPresentation(
  executor: Executor,
  { collateralId, callId, date }: { collateralId: string; callId?: string; date: string },
): Promise<Presentation | undefined> {
  const item = await findAvailableCollateral(executor, collateralId, date)
  if (!item) {
    return undefined
  }
  const slides = item.localVersion === null ? [] : await listSlides(executor, item.id, item.localVersion)
  const callState = callId
    ? await getCallState(executor, callId, item, date)
    : { context: ANONYMOUS_CONTEXT, likedIndexes: [], answers: new Map() }
  return { item, slides, ...callState }
}
