import { formatNumber, formatPercent, i18n } from '@/shared/i18n'

// `formatDuration` rounds to whole minutes from 60 s on, which is too coarse to compare slides.
const formatSeconds = (seconds: number) => i18n.t('units.seconds', { value: Math.round(seconds) })

const FORMATTERS = { number: formatNumber, fraction: formatPercent, seconds: formatSeconds }

type FigureUnit = keyof typeof FORMATTERS

export interface Figure {
  label: string
  /** Null if the formula's denominator is 0. */
  value: number | null
  unit: FigureUnit
  detail: string
}

export function computeRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator
}

export function formatFigure({ value, unit }: Pick<Figure, 'value' | 'unit'>): string {
  return value === null ? i18n.t('reports:noData') : FORMATTERS[unit](value)
}
