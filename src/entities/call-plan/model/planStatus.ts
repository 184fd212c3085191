import type { CallPlan } from '@/shared/database'

/** A past plan without a call, or a plan whose call was voided, reads as missed whatever its stored status. */
export function getPlanStatus(
  plan: Pick<CallPlan, 'status' | 'date'> & { isVoided?: boolean },
  today: string,
): CallPlan['status'] {
  return plan.isVoided || (plan.status === 'planned' && plan.date < today) ? 'missed' : plan.status
}

/** A plan whose call was voided reads as missed, but its stored `done` status is final. */
export function canReopenPlan(plan: Pick<CallPlan, 'status'> & { isVoided: boolean }): boolean {
  return plan.status === 'missed' && !plan.isVoided
}
