import type { Figure } from '@/entities/report'
import type { MemberFigures } from '../api/memberFigures'

export interface RankedMember extends MemberFigures {
  figure: Figure
  /** The length of the member's bar, from 0 to 1. */
  fraction: number
}

/** Sorts `members` by the figure at `figureIndex`, highest first. A member without a value sorts last. */
export function rankMembers(members: MemberFigures[], figureIndex: number): RankedMember[] {
  const rows = members.map(member => ({ ...member, figure: member.figures[figureIndex]! }))
  // The lower bound of 1 draws fractions on a scale of at least 100%.
  const maxValue = Math.max(1, ...rows.map(row => row.figure.value ?? 0))
  return rows
    .map(row => ({ ...row, fraction: (row.figure.value ?? 0) / maxValue }))
    .sort((left, right) => (right.figure.value ?? -1) - (left.figure.value ?? -1))
}
