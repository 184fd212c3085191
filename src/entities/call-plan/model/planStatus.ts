import type { CallPlan } from '@/shared/database'

/** A past plan without a call reads as missed, although its stored status is still `planned`. */
export function getPlanStatus(plan: Pick<CallPlan, 'status' | 'date'>, today: string): CallPlan['status'] {
  return plan.status === 'planned' && plan.date < today ? 'missed' : plan.status
}
