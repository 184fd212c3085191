import { zodResolver } from '@hookform/resolvers/zod'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/entities/catalog'
import { useCurrentUser } from '@/entities/session'
import { useDatabaseMutation } from '@/shared/database'
import { formatNumber } from '@/shared/i18n'
import { useAppNavigation, type RootParamList } from '@/shared/navigation'
import {
  Avatar,
  Button,
  Card,
  Footer,
  FormContent,
  FormField,
  FormTextField,
  SelectField,
  showToast,
  toOptions,
  useDiscardGuard,
} from '@/shared/ui'
import { issueStock } from '../api/movements'
import { useHolders } from '../model/hooks'
import { issueSchema, MAX_MOVEMENT_QUANTITY, type IssueValues } from '../model/schemas'
import { ExpiryField } from './ExpiryField'
import { QuantityInput } from './QuantityInput'

export function IssueForm({ repId, product = '', lotNumber = '' }: RootParamList['StockIssue']) {
  const { t } = useTranslation('samples')
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const { data: holders = [] } = useHolders()
  const { data: entries = [] } = useCatalog('product')
  const form = useForm({
    resolver: zodResolver(issueSchema),
    defaultValues: { repIds: repId ? [repId] : [], product, lotNumber, expiryDate: '', qty: 0 },
  })
  const { control } = form
  const [repIds, qty] = useWatch({ control, name: ['repIds', 'qty'] })
  const { disableGuard } = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0)
  const { mutateAsync: saveIssue, isSuccess } = useDatabaseMutation((executor, values: IssueValues) =>
    issueStock(executor, user.id, values),
  )
  const submitForm = form.handleSubmit(async values => {
    await saveIssue(values)
    disableGuard()
    navigation.goBack()
    showToast(t('issue.saved', { lotNumber: values.lotNumber }))
  })
  const holderOptions = holders
    .filter(holder => holder.active || holder.id === repId)
    .map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} /> }))
  const productNames = new Set([...entries.map(entry => entry.name), product].filter(Boolean))
  const totalHint = t('issue.total', { repCount: repIds.length, qty: formatNumber(qty * repIds.length) })
  return (
    <FormProvider {...form}>
      <FormContent>
        <FormField control={control} name='repIds'>
          {input => <SelectField {...input} isMultiple label={t('issue.reps')} options={holderOptions} />}
        </FormField>
        <FormField control={control} name='product'>
          {input => (
            <SelectField
              {...input}
              label={t('issue.product')}
              options={toOptions([...productNames])}
              emptyMessage={t('issue.noProducts')}
            />
          )}
        </FormField>
        <FormTextField
          control={control}
          name='lotNumber'
          label={t('issue.lotNumber')}
          hint={t('issue.lotNumberHint')}
          autoCapitalize='characters'
          autoCorrect={false}
          returnKeyType='done'
        />
        <ExpiryField />
        <FormField control={control} name='qty' hint={repIds.length > 1 ? totalHint : undefined}>
          {input => (
            <Card paddingY='md'>
              <QuantityInput {...input} label={t('issue.quantity')} maximum={MAX_MOVEMENT_QUANTITY} />
            </Card>
          )}
        </FormField>
      </FormContent>
      <Footer>
        <Button label={t('issue.save')} flex={1} isDisabled={isSuccess} onPress={submitForm} />
      </Footer>
    </FormProvider>
  )
}
