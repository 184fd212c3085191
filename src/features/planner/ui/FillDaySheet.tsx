import { useTranslation } from 'react-i18next'
import { toDoctorOption } from '@/entities/doctor'
import { hasCoordinates } from '@/shared/lib'
import type { SheetVisibility } from '@/shared/ui'
import { formatPlanDate } from '../model/calendar'
import { describeSuggestion } from '../model/reasons'
import { sortByShortestRoute } from '../model/route'
import type { Suggestion } from '../model/suggestions'
import { useAddPlans } from '../model/useAddPlans'
import type { PlannerDay } from '../model/usePlannerDay'
import { DoctorSelectionSheet } from './DoctorSelectionSheet'

interface FillDaySheetProps extends SheetVisibility {
  day: PlannerDay
  suggestions: Suggestion[]
}

/** Lists `suggestions`, all selected, and appends the accepted ones to the day in the shortest order. */
export function FillDaySheet({ day, suggestions, ...sheetProps }: FillDaySheetProps) {
  const { t } = useTranslation('planner')
  const { repId, date, pendingPlans, origin } = day
  const doctors = suggestions.map(suggestion => suggestion.doctor)
  const { mutateAsync: addPlans } = useAddPlans()

  function addSelection(selectedIds: string[]) {
    const lastStop = pendingPlans
      .map(plan => plan.doctor)
      .filter(hasCoordinates)
      .at(-1)
    const selectedDoctors = doctors.filter(doctor => selectedIds.includes(doctor.id))
    const doctorIds = sortByShortestRoute(selectedDoctors, lastStop ?? origin).map(doctor => doctor.id)
    return addPlans({ repId, date, doctorIds })
  }

  return (
    <DoctorSelectionSheet
      {...sheetProps}
      title={t('sheets.fill', { date: formatPlanDate(date) })}
      note={t('sheets.fillExplanation')}
      options={suggestions.map(suggestion => ({
        ...toDoctorOption(suggestion.doctor),
        description: describeSuggestion(suggestion, pendingPlans),
      }))}
      initialIds={doctors.map(doctor => doctor.id)}
      onSubmit={addSelection}
    />
  )
}
