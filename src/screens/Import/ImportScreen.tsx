import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { ColumnsStep, FileStep, ResultStep, ReviewStep, useImportFlow } from '@/features/list-import'
import { RepField, usePlanOwners } from '@/features/planner'
import { joinDetails } from '@/shared/lib'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'

const STEP_NUMBERS = { file: 1, columns: 2, review: 3 }

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { kind } = route.params
  const { t } = useTranslation('imports')
  const user = useCurrentUser()
  const isManager = user.role === 'manager'
  const owners = usePlanOwners().data ?? []
  const [selectedOwnerId, setSelectedOwnerId] = useState('')
  const flow = useImportFlow()
  const { state } = flow
  const { step } = state
  // The selection can change while the file uploads, so later steps display the owner of the request.
  const ownerId = state.step === 'file' ? selectedOwnerId : state.draft.request.ownerId
  const owner = isManager ? owners.find(({ id }) => id === ownerId) : user
  return (
    <Screen>
      <Header
        title={step === 'columns' || step === 'review' ? t(`${step}.title`) : t(`${kind}.title`)}
        caption={joinDetails(
          step !== 'result' && t('step', { stepNumber: STEP_NUMBERS[step] }),
          isManager && owner && t('forOwner', { name: owner.name }),
        )}
      />
      {state.step === 'file' && (
        <FileStep
          flow={flow}
          kind={kind}
          ownerId={owner?.id}
          renderOwnerField={hasError =>
            isManager && (
              <RepField
                reps={owners}
                value={selectedOwnerId}
                hasError={hasError}
                onChange={setSelectedOwnerId}
              />
            )
          }
        />
      )}
      {state.step === 'columns' && <ColumnsStep flow={flow} draft={state.draft} />}
      {state.step === 'review' && <ReviewStep flow={flow} draft={state.draft} />}
      {state.step === 'result' && <ResultStep draft={state.draft} result={state.result} />}
    </Screen>
  )
}
