import {
  listAutomaticDownloadIds,
  listAvailableCollateral,
  type CollateralSummary,
} from '@/entities/collateral'
import type { Executor } from '@/shared/database'

/** Returns the outdated and requested items, and those that the plans of today and tomorrow lack. */
export async function listMissingContent(executor: Executor, repId: string): Promise<CollateralSummary[]> {
  return listAvailableCollateral(executor, { collateralIds: await listAutomaticDownloadIds(executor, repId) })
}
