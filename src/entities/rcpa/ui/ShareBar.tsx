import { LabeledBar } from '@/shared/ui'
import { computeOwnShare, formatOwnShare, type UnitTotals } from '../model/share'

export function ShareBar({ totals, ...texts }: { label: string; detail?: string; totals: UnitTotals }) {
  return <LabeledBar {...texts} valueText={formatOwnShare(totals)} fraction={computeOwnShare(totals)} />
}
