import { useMutation, useQuery } from '@tanstack/react-query'
import { useDeviceServices, type DeviceServices, type KeyValueStorage } from '@/shared/services'

export const APPEARANCES = ['system', 'light', 'dark'] as const
export type Appearance = (typeof APPEARANCES)[number]

const PREFERENCE_KEY = 'appearance'

async function readAppearance(preferences: KeyValueStorage): Promise<Appearance> {
  // An unreadable preference must not block the launch.
  const storedValue = await preferences.getItem(PREFERENCE_KEY).catch(() => null)
  return APPEARANCES.find(appearance => appearance === storedValue) ?? 'system'
}

/** Applies the stored appearance. Await it before hiding the splash screen. */
export async function restoreAppearance({ preferences, display }: DeviceServices): Promise<void> {
  display.setColorScheme(await readAppearance(preferences))
}

export function useAppearance(): { appearance?: Appearance; saveAppearance: (value: Appearance) => void } {
  const { preferences, display } = useDeviceServices()
  const query = useQuery({ queryKey: [PREFERENCE_KEY], queryFn: () => readAppearance(preferences) })
  const mutation = useMutation({
    mutationFn: (appearance: Appearance) => preferences.setItem(PREFERENCE_KEY, appearance),
    onSuccess(_result, appearance) {
      display.setColorScheme(appearance)
      return query.refetch()
    },
  })
  return { appearance: query.data, saveAppearance: mutation.mutate }
}
