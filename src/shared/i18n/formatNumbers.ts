import { i18n } from './i18n'

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 1 })

/** "1,248" or "9.6". */
export function formatNumber(value: number): string {
  return numberFormat.format(value)
}

/** "34%" for a `fraction` of 0.34. A positive `fraction` never reads "0%". */
export function formatPercent(fraction: number): string {
  const percent = Math.round(fraction * 100)
  return percent === 0 && fraction > 0 ? '<1%' : `${percent}%`
}

/** "240 m" or "1.6 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10
  return roundedMeters < 1000
    ? i18n.t('units.meters', { value: roundedMeters })
    : i18n.t('units.kilometers', { value: formatNumber(meters / 1000) })
}

/** "17 s", "6 min", "3 h" or "1 h 5 min". */
export function formatDuration(seconds: number): string {
  if (Math.round(seconds) < 60) {
    return i18n.t('units.seconds', { value: Math.round(seconds) })
  }
  const minutes = Math.round(seconds / 60)
  if (minutes < 60) {
    return i18n.t('units.minutes', { value: minutes })
  }
  return minutes % 60 === 0
    ? i18n.t('units.hours', { value: minutes / 60 })
    : i18n.t('units.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 })
}

/** "2:40". */
export function formatTimer(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`
}

/** "340 kB", "18.2 MB" or "1.1 GB". */
export function formatFileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1e3)
  if (kilobytes < 1000) {
    return i18n.t('units.kilobytes', { value: kilobytes })
  }
  return bytes < 1e9
    ? i18n.t('units.megabytes', { value: formatNumber(bytes / 1e6) })
    : i18n.t('units.gigabytes', { value: formatNumber(bytes / 1e9) })
}
