import { useState } from 'react'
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

function NewChemistForm({
  initialName,
  onSaved,
}: {
  initialName: string
  onSaved: (chemistId: string) => void
}) {
  const { t } = useTranslation('chemists')
  const user = useCurrentUser()
  const { control, handleSubmit } = useChemistForm({ name: initialName })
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
  const [newChemistName, setNewChemistName] = useState('')
  const { data: chemists = [] } = useChemists()
  const storedName = value === initialEntry?.chemistId ? initialEntry.chemistName : ''

  function openFormSheet(searchText: string) {
    setNewChemistName(searchText)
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
        addAction={{ label: t('chemists:add'), onPress: openFormSheet }}
        value={value}
        onChange={onChange}
      />
      <Sheet {...formSheet.props} title={t('chemists:add')}>
        <NewChemistForm initialName={newChemistName} onSaved={selectNewChemist} />
      </Sheet>
    </>
  )
}
