import { useTranslation } from 'react-i18next'
import {
  ChemistFields,
  insertChemist,
  updateChemist,
  useChemistForm,
  type ChemistValues,
} from '@/entities/chemist'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation, type Chemist, type Executor } from '@/shared/database'
import { getChangedValues } from '@/shared/lib'
import { Banner, Button, Footer, FormContent, showToast, useDiscardGuard } from '@/shared/ui'

interface ChemistFormProps {
  /** The row at the start of an edit, which writes only the values that differ from it. */
  initialChemist?: Chemist
  onSaved: (chemistId: string) => void
}

export function ChemistForm({ initialChemist, onSaved }: ChemistFormProps) {
  const { t } = useTranslation('chemists')
  const user = useCurrentUser()
  const { control, formState, handleSubmit } = useChemistForm(initialChemist)
  const { disableGuard } = useDiscardGuard(formState.isDirty)

  async function saveChemist(executor: Executor, values: ChemistValues) {
    if (!initialChemist) {
      return insertChemist(executor, user, values)
    }
    await updateChemist(executor, initialChemist.id, getChangedValues(initialChemist, values))
    return initialChemist.id
  }

  const { mutateAsync, isSuccess } = useDatabaseMutation(saveChemist)
  const submitForm = handleSubmit(async values => {
    const chemistId = await mutateAsync(values)
    disableGuard()
    showToast(t(initialChemist ? 'form.updated' : 'form.added'))
    onSaved(chemistId)
  })
  return (
    <>
      <FormContent>
        <ChemistFields control={control} editedChemistId={initialChemist?.id} />
        {!initialChemist && <Banner icon='map-pin' tone='info' title={t('form.taggingHint')} />}
      </FormContent>
      <Footer>
        <Button label={t('form.save')} flex={1} isLoading={isSuccess} onPress={submitForm} />
      </Footer>
    </>
  )
}
