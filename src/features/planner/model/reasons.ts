import type { PendingPlan } from '@/entities/call-plan'
import type { Doctor } from '@/shared/database'
import { formatDate, formatDistance, i18n } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import type { DueDoctor } from './dueDoctors'
import type { Suggestion } from './suggestions'

const formatClass = (doctor: Pick<Doctor, 'class'>) =>
  i18n.t('doctors:classLabel', { doctorClass: doctor.class })

/** "Cardiology · Class A". */
export function describeDoctor(doctor: Pick<Doctor, 'specialty' | 'class'>): string {
  return joinDetails(doctor.specialty, formatClass(doctor))
}

export function formatDueReason({ pendingDates, lastCallDate, daysOverdue }: DueDoctor): string {
  const lastPendingDate = pendingDates.at(-1)
  if (lastPendingDate) {
    return i18n.t('planner:reasons.lastPlanned', { date: formatDate(lastPendingDate) })
  }
  return lastCallDate
    ? i18n.t('planner:reasons.overdue', { count: Math.ceil(daysOverdue) })
    : i18n.t('planner:reasons.noCalls')
}

function formatProximity(
  { stop, distanceM }: NonNullable<Suggestion['nearest']>,
  pendingPlans: PendingPlan[],
): string {
  const distance = formatDistance(distanceM)
  const index = pendingPlans.findIndex(plan => plan.doctor.id === stop.id)
  return index === -1
    ? i18n.t('planner:reasons.nearDoctor', { distance, name: stop.name })
    : i18n.t('planner:reasons.nearStop', { distance, stopNumber: index + 1 })
}

/** "Class A · 4 days overdue", with "300 m from stop 2" on a second line. */
export function describeSuggestion({ doctor, nearest }: Suggestion, pendingPlans: PendingPlan[]): string {
  const urgency = joinDetails(formatClass(doctor), formatDueReason(doctor))
  return nearest ? `${urgency}\n${formatProximity(nearest, pendingPlans)}` : urgency
}
