import { and, eq } from 'drizzle-orm'
import { findAvailableCollateral, listSlides, type CollateralSummary } from '@/entities/collateral'
import {
  calls,
  doctors,
  formAnswers,
  playlistItems,
  users,
  viewEvents,
  type Executor,
  type Slide,
} from '@/shared/database'
import { ANONYMOUS_CONTEXT, type SlideContext } from '../model/bridge'
import type { AnswersByQuestion } from '../model/viewer'

/** The part of a presentation that comes from its call. */
interface CallState {
  context: SlideContext
  likedIndexes: number[]
  answers: AnswersByQuestion
  /** The available items that follow this one in the playlist. */
  laterItems: CollateralSummary[]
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

async function listLaterItems(
  executor: Executor,
  callId: string,
  collateralId: string,
  date: string,
): Promise<CollateralSummary[]> {
  const playlist = await executor
    .select()
    .from(playlistItems)
    .where(eq(playlistItems.callId, callId))
    .orderBy(playlistItems.sortOrder)
  const currentIndex = playlist.findIndex(row => row.collateralId === collateralId)
  const laterRows = currentIndex === -1 ? [] : playlist.slice(currentIndex + 1)
  const items = await Promise.all(
    laterRows.map(row => findAvailableCollateral(executor, row.collateralId, date)),
  )
  return items.filter(item => item !== undefined)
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
  return {
    context: await getSlideContext(executor, callId),
    likedIndexes: likes.filter(like => like.version === item.localVersion).map(like => like.slideIndex),
    answers: new Map(answers.map(answer => [answer.question, answer.answers])),
    laterItems: await listLaterItems(executor, callId, item.id, date),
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
    : { context: ANONYMOUS_CONTEXT, likedIndexes: [], answers: new Map(), laterItems: [] }
  return { item, slides, ...callState }
}
