import { useTranslation } from 'react-i18next'
import {
  ChemistFields,
  insertChemist,
  useChemistForm,
  useChemists,
  type ChemistValues,
} from '@/entities/chemist'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation, type RcpaEntry } from '@/shared/database'
import { Button, OptionSheet, PickerField, Sheet, useSheet, type FieldInputProps } from '@/shared/ui'

function NewChemistForm({ onSaved }: { onSaved: (chemistId: string) => void }) {
  const { t } = useTranslation('chemists')
  const user = useCurrentUser()
  const { control, handleSubmit } = useChemistForm()
  const { mutateAsync, isSuccess } = useDatabaseMutation((executor, values: ChemistValues) =>
    insertChemist(executor, user, values),
  )
  const submitForm = handleSubmit(async values => onSaved(await mutateAsync(values)))
  return (
    <>
      <ChemistFields control={control} />
      <Button label={t('form.save')} isLoading={isSuccess} onPress={submitForm} />
    </>
  )
}

export function ChemistField({
  initialEntry,
  value,
  onChange,
  hasError,
}: FieldInputProps<string> & { initialEntry?: RcpaEntry }) {
  const { t } = useTranslation(['rcpa', 'chemists'])
  const pickerSheet = useSheet()
  const formSheet = useSheet()
  const { data: chemists = [] } = useChemists()
  const storedName = value === initialEntry?.chemistId ? initialEntry.chemistName : ''

  function openFormSheet() {
    pickerSheet.close()
    formSheet.open()
  }

  function selectNewChemist(chemistId: string) {
    formSheet.close()
    onChange(chemistId)
  }

  return (
    <>
      <PickerField
        label={t('fields.chemist')}
        valueText={chemists.find(chemist => chemist.id === value)?.name ?? storedName}
        hasError={hasError}
        onPress={pickerSheet.open}
      />
      <OptionSheet
        {...pickerSheet.props}
        title={t('fields.chemist')}
        options={chemists.map(({ id, name, address }) => ({ value: id, label: name, description: address }))}
        emptyMessage={t('form.noChemists')}
        footer={
          <Button
            label={t('chemists:add')}
            icon='plus'
            variant='secondary'
            flex={1}
            onPress={openFormSheet}
          />
        }
        value={value}
        onChange={onChange}
      />
      <Sheet {...formSheet.props} title={t('chemists:add')}>
        <NewChemistForm onSaved={selectNewChemist} />
      </Sheet>
    </>
  )
}
