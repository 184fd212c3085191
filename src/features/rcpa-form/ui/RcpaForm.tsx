import { zodResolver } from '@hookform/resolvers/zod'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  formatUnitTotals,
  ShareBar,
  sumUnits,
  type LineGroup,
  type RcpaEntryWithLines,
} from '@/entities/rcpa'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation } from '@/shared/database'
import { getChangedValues, useToday } from '@/shared/lib'
import {
  Button,
  Column,
  DateField,
  Footer,
  FormContent,
  FormField,
  requestConfirmation,
  showToast,
  Text,
  useDiscardGuard,
} from '@/shared/ui'
import { insertEntry, updateEntry } from '../api/saveEntry'
import { entrySchema, toEntryValues, type EntryValues } from '../model/entrySchema'
import { ChemistField } from './ChemistField'
import { DoctorField } from './DoctorField'
import { DuplicateEntryWarning } from './DuplicateEntryWarning'
import { LineGroupsField } from './LineGroupsField'

interface RcpaFormProps {
  /** The entry at the start of an edit, which writes only the values that differ from it. */
  initialEntry?: RcpaEntryWithLines
  /** Preselected for a new entry, like `doctorId`. */
  chemistId?: string
  doctorId?: string
  onSaved: () => void
}

const sumGroupUnits = (groups: LineGroup[]) => sumUnits(groups.flatMap(group => group.lines))

/** Displayed in the footer, which stays above the keyboard. */
function EntryShare() {
  const { t } = useTranslation('rcpa')
  const totals = sumGroupUnits(useWatch<EntryValues, 'groups'>({ name: 'groups' }))
  return (
    <Column flex={1} gap='xxs' justify='center'>
      <ShareBar label={t('share.title')} totals={totals} />
      <Text variant='caption' color='textSecondary'>
        {totals.totalUnits === 0 ? t('form.noUnits') : formatUnitTotals(totals)}
      </Text>
    </Column>
  )
}

export function RcpaForm({ initialEntry, chemistId = '', doctorId = '', onSaved }: RcpaFormProps) {
  const { t } = useTranslation('rcpa')
  const user = useCurrentUser()
  const today = useToday()
  const form = useForm<EntryValues>({
    resolver: zodResolver(entrySchema),
    defaultValues: initialEntry
      ? toEntryValues(initialEntry)
      : { chemistId, doctorId, date: today, groups: [] },
  })
  const { disableGuard } = useDiscardGuard(form.formState.isDirty)
  const saveMutation = useDatabaseMutation((executor, values: EntryValues) =>
    initialEntry
      ? updateEntry(executor, initialEntry.id, getChangedValues(toEntryValues(initialEntry), values))
      : insertEntry(executor, user, values),
  )
  const confirmZeroUnits = () =>
    requestConfirmation({
      icon: 'help-circle',
      title: t('form.noUnitsTitle'),
      message: t('form.noUnitsMessage'),
      confirmLabel: t('form.noUnitsConfirm'),
    })
  const submitForm = form.handleSubmit(async values => {
    if (sumGroupUnits(values.groups).totalUnits > 0 || (await confirmZeroUnits())) {
      await saveMutation.mutateAsync(values)
      disableGuard()
      showToast(t('form.saved'))
      onSaved()
    }
  })
  return (
    <FormProvider {...form}>
      <FormContent>
        <FormField control={form.control} name='chemistId'>
          {input => <ChemistField {...input} initialEntry={initialEntry} />}
        </FormField>
        <FormField control={form.control} name='doctorId'>
          {input => <DoctorField {...input} initialEntry={initialEntry} />}
        </FormField>
        <FormField control={form.control} name='date'>
          {input => <DateField {...input} label={t('fields.date')} maximumDate={today} />}
        </FormField>
        {!saveMutation.isPending && !saveMutation.isSuccess && (
          <DuplicateEntryWarning editedEntryId={initialEntry?.id} />
        )}
        <LineGroupsField />
      </FormContent>
      <Footer>
        <EntryShare />
        <Button label={t('form.save')} flex={1} isLoading={saveMutation.isSuccess} onPress={submitForm} />
      </Footer>
    </FormProvider>
  )
}
