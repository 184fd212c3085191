import { and, eq, max } from 'drizzle-orm'
import { listViewedSlides } from '@/entities/call'
import { getMatchReasons, listAvailableCollateral, type CollateralSummary } from '@/entities/collateral'
import { findDoctor } from '@/entities/doctor'
import { calls, isCountedCall, playlistItems, viewEvents, type Call, type Executor } from '@/shared/database'
import { groupBy, sumBy } from '@/shared/lib'

export interface PlaylistEntry extends CollateralSummary {
  /** Empty for an item that matches neither an interest nor the specialty. */
  reasons: string[]
  /** Null if the item was not presented in this call. */
  shownSeconds: number | null
  likeCount: number
  /** The date of the last earlier call in which the doctor saw the item. */
  lastSeenDate: string | null
}

async function getLastSeenDates(executor: Executor, doctorId: string): Promise<Map<string, string | null>> {
  const rows = await executor
    .select({ collateralId: viewEvents.collateralId, date: max(calls.callDate) })
    .from(calls)
    .innerJoin(viewEvents, eq(viewEvents.callId, calls.id))
    .where(and(eq(calls.doctorId, doctorId), isCountedCall))
    .groupBy(viewEvents.collateralId)
  return new Map(rows.map(row => [row.collateralId, row.date]))
}

/** Returns the playlist in its order, without items that were archived or expired after check-in. */
export async function loadPlaylist(
  executor: Executor,
  call: Pick<Call, 'id' | 'doctorId'>,
): Promise<PlaylistEntry[]> {
  const rows = await executor
    .select()
    .from(playlistItems)
    .where(eq(playlistItems.callId, call.id))
    .orderBy(playlistItems.sortOrder)
  const items = await listAvailableCollateral(executor, { collateralIds: rows.map(row => row.collateralId) })
  const itemsById = new Map(items.map(item => [item.id, item]))
  const doctor = await findDoctor(executor, call.doctorId)
  const lastSeenDates = await getLastSeenDates(executor, call.doctorId)
  const slidesByCollateralId = groupBy(await listViewedSlides(executor, call.id), slide => slide.collateralId)

  return rows
    .flatMap(row => itemsById.get(row.collateralId) ?? [])
    .map(item => {
      const viewedSlides = slidesByCollateralId.get(item.id) ?? []
      return {
        ...item,
        reasons: doctor ? getMatchReasons(item, doctor) : [],
        shownSeconds: viewedSlides.length > 0 ? sumBy(viewedSlides, slide => slide.seconds) : null,
        likeCount: viewedSlides.filter(slide => slide.liked).length,
        lastSeenDate: lastSeenDates.get(item.id) ?? null,
      }
    })
}
