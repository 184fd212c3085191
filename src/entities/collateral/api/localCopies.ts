import { and, between, eq, exists, isNull, lt, notInArray } from 'drizzle-orm'
import {
  callPlans,
  collateral,
  collateralVersions,
  doctors,
  downloadRequests,
  isAvailableCollateral,
  localCopies,
  type Executor,
  type LocalCopy,
} from '@/shared/database'
import { addDays, AppError, getToday, sumBy } from '@/shared/lib'
import { getMatchReasons } from '../model/suggestions'
import type { ContentSource } from './downloadContent'
import { listAvailableCollateral, listSlides } from './queries'

export async function getContentSource(
  executor: Executor,
  collateralId: string,
  version: number,
): Promise<ContentSource> {
  const file = await executor
    .select()
    .from(collateralVersions)
    .where(and(eq(collateralVersions.collateralId, collateralId), eq(collateralVersions.version, version)))
    .get()
  const [firstSlide] = await listSlides(executor, collateralId, version)
  if (!file || !firstSlide) {
    throw new AppError('not_found', `Collateral ${collateralId} has no version ${version}`)
  }
  return {
    format: file.format,
    sha256: file.sha256,
    sizeBytes: file.sizeBytes,
    fileName: firstSlide.file,
    fileUrl: `/collateral/${collateralId}/file?version=${version}`,
    thumbnailsUrl: `/collateral/${collateralId}/thumbnails?version=${version}`,
  }
}

/** Returns the item's local copy if its files are those of `source`. */
export async function findReusableCopy(
  executor: Executor,
  collateralId: string,
  source: ContentSource,
): Promise<LocalCopy | undefined> {
  const localCopy = await executor
    .select()
    .from(localCopies)
    .where(eq(localCopies.collateralId, collateralId))
    .get()
  const localSource = localCopy && (await getContentSource(executor, collateralId, localCopy.version))
  return localSource?.sha256 === source.sha256 && localSource.fileName === source.fileName
    ? localCopy
    : undefined
}

export async function saveDownloadRequests(executor: Executor, collateralIds: string[]): Promise<void> {
  if (collateralIds.length > 0) {
    await executor
      .insert(downloadRequests)
      .values(collateralIds.map(collateralId => ({ collateralId })))
      .onConflictDoNothing()
  }
}

export async function deleteDownloadRequest(executor: Executor, collateralId: string): Promise<void> {
  await executor.delete(downloadRequests).where(eq(downloadRequests.collateralId, collateralId))
}

export async function saveLocalCopy(executor: Executor, localCopy: LocalCopy): Promise<void> {
  await executor
    .insert(localCopies)
    .values(localCopy)
    .onConflictDoUpdate({ target: localCopies.collateralId, set: localCopy })
  await deleteDownloadRequest(executor, localCopy.collateralId)
}

export async function deleteLocalCopy(executor: Executor, collateralId: string): Promise<void> {
  await executor.delete(localCopies).where(eq(localCopies.collateralId, collateralId))
}

/** Deletes the rows of archived, expired and unknown items, and returns the remaining local copies. */
export async function pruneLocalCopies(executor: Executor): Promise<LocalCopy[]> {
  const availableIds = executor
    .select({ id: collateral.id })
    .from(collateral)
    .where(isAvailableCollateral(getToday()))
  await executor.delete(localCopies).where(notInArray(localCopies.collateralId, availableIds))
  // A server restored from a backup may no longer have the downloaded version.
  const olderRecords = executor
    .select({ id: collateral.id })
    .from(collateral)
    .where(and(eq(collateral.id, localCopies.collateralId), lt(collateral.version, localCopies.version)))
  await executor.delete(localCopies).where(exists(olderRecords))
  await executor.delete(downloadRequests).where(notInArray(downloadRequests.collateralId, availableIds))
  return executor.select().from(localCopies)
}

/** Returns the IDs of the items that are outdated, requested, or suggested for a call planned today or tomorrow. */
export async function listAutomaticDownloadIds(executor: Executor, repId: string): Promise<string[]> {
  const today = getToday()
  const requests = await executor.select().from(downloadRequests)
  const requestedIds = new Set(requests.map(request => request.collateralId))
  const plannedDoctors = await executor
    .select({ interests: doctors.interests, specialty: doctors.specialty })
    .from(callPlans)
    .innerJoin(doctors, eq(doctors.id, callPlans.doctorId))
    .where(
      and(
        eq(callPlans.repId, repId),
        between(callPlans.date, today, addDays(today, 1)),
        eq(callPlans.status, 'planned'),
        isNull(callPlans.deletedAt),
      ),
    )
  return (await listAvailableCollateral(executor))
    .filter(item => item.localVersion !== item.version)
    .filter(
      item =>
        item.localVersion !== null ||
        requestedIds.has(item.id) ||
        plannedDoctors.some(doctor => getMatchReasons(item, doctor).length > 0),
    )
    .map(item => item.id)
}

export async function getStorageUsage(executor: Executor): Promise<{ itemCount: number; sizeBytes: number }> {
  const rows = await executor.select({ sizeBytes: localCopies.sizeBytes }).from(localCopies)
  return { itemCount: rows.length, sizeBytes: sumBy(rows, row => row.sizeBytes) }
}
