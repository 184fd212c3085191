import { useDeviceServices } from '@/shared/services'

/** Returns a function that opens the system's share sheet with the deep link of an item. */
export function useShareLink(collateralId: string): () => Promise<void> {
  const { sharing } = useDeviceServices()
  return () => sharing.shareText(`callora://collateral/${collateralId}`)
}
