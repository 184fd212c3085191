import { Feather } from '@react-native-vector-icons/feather/static'
import type { IconName } from '@/shared/ui'

/** An icon in the CSS color of its parent, for use outside the app's theme provider. */
export function Glyph({ name, size = 16 }: { name: IconName; size?: number }) {
  return <Feather aria-hidden name={name} size={size} color='currentColor' />
}
