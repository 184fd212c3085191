import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { DoctorAvatar } from '@/entities/doctor'
import { IconButton, ListRow, RowGroup, SectionHeader } from '@/shared/ui'
import { describeSuggestion } from '../model/reasons'
import { useAddPlans } from '../model/useAddPlans'
import type { PlannerDay } from '../model/usePlannerDay'

const MAX_ROW_COUNT = 5

export function SuggestedDoctors({ day, action }: { day: PlannerDay; action: ReactNode }) {
  const { t } = useTranslation('planner')
  const { repId, date, pendingPlans } = day
  const { mutateAsync: addPlans } = useAddPlans()
  const suggestions = day.suggestions.slice(0, MAX_ROW_COUNT)
  if (suggestions.length === 0) {
    return null
  }
  return (
    <>
      <SectionHeader
        title={t(suggestions.some(({ nearest }) => nearest) ? 'sections.dueNearby' : 'sections.due')}
      >
        {action}
      </SectionHeader>
      <RowGroup>
        {suggestions.map(suggestion => (
          <ListRow
            key={suggestion.doctor.id}
            title={suggestion.doctor.name}
            subtitle={describeSuggestion(suggestion, pendingPlans)}
            leading={<DoctorAvatar doctor={suggestion.doctor} />}
            trailing={
              <IconButton
                icon='plus-circle'
                color='primary'
                size={24}
                isTrailing
                label={t('actions.addDoctor', { name: suggestion.doctor.name })}
                onPress={() => addPlans({ repId, date, doctorIds: [suggestion.doctor.id] })}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  )
}
