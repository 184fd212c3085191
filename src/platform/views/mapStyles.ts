import type { MapStyleElement } from 'react-native-maps'
import type { ColorScheme } from '@/shared/services'
import { themes } from '@/shared/theme'

const { colors } = themes.dark

/** The icons of businesses would compete with the markers. */
const baseStyle: MapStyleElement[] = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }]

/** Android reads `userInterfaceStyle` only at mount, whereas a custom style follows a change of theme. */
export const mapStyles: Record<ColorScheme, MapStyleElement[]> = {
  light: baseStyle,
  dark: [
    { elementType: 'geometry', stylers: [{ color: colors.card }] },
    { elementType: 'labels.icon', stylers: [{ saturation: -60 }, { lightness: -40 }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.primaryTint }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.fieldBorder }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.infoTint }] },
    ...baseStyle,
  ],
}
