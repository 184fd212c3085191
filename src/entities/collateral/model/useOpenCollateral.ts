import { useDatabase, useDatabaseMutation } from '@/shared/database'
import { AppError } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { useDeviceServices } from '@/shared/services'
import { showErrorToast } from '@/shared/ui'
import { saveDownloadRequests } from '../api/localCopies'
import { findAvailableCollateral } from '../api/queries'

/**
 * Returns a function that opens an item in the presenter, which downloads it if necessary.
 * Offline, an item without a local copy produces a toast instead, and downloads on the next Wi-Fi connection.
 */
export function useOpenCollateral(): (collateralId: string, callId?: string) => Promise<void> {
  const navigation = useAppNavigation()
  const database = useDatabase()
  const { network } = useDeviceServices()
  const { mutate: requestDownloads } = useDatabaseMutation(saveDownloadRequests)

  return async (collateralId, callId) => {
    const item = await findAvailableCollateral(database.reader, collateralId)
    if (item?.localVersion === null && (await network.getConnectionType()) === 'none') {
      showErrorToast(new AppError('content_offline', `Collateral ${collateralId} has no local copy`))
      requestDownloads([collateralId])
      return
    }
    navigation.navigate('Presenter', { collateralId, callId })
  }
}
