import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { CatalogField } from '@/entities/catalog'
import { formatCollateralType } from '@/entities/collateral'
import { buildDetailsRequest, SaveDraftFooter, type WorkingCopy } from '@/entities/working-copy'
import { COLLATERAL_TYPES } from '@/shared/database'
import { useToday } from '@/shared/lib'
import {
  DateField,
  FormContent,
  FormField,
  FormTextField,
  Row,
  SectionHeader,
  SelectField,
  Stepper,
  Text,
  TextButton,
} from '@/shared/ui'
import { detailsSchema, MAX_PRIORITY, toFormInput } from '../model/detailsSchema'

const CATALOG_FIELDS = [
  { name: 'products', kind: 'product' },
  { name: 'specialties', kind: 'specialty' },
  { name: 'tags', kind: 'topic' },
] as const

export function DetailsForm({ item }: { item: WorkingCopy }) {
  const { t } = useTranslation('contentAdmin')
  const today = useToday()
  const form = useForm({ resolver: zodResolver(detailsSchema), defaultValues: toFormInput(item) })
  const { control } = form
  const typeOptions = COLLATERAL_TYPES.map(type => ({ value: type, label: formatCollateralType(type) }))
  const textFieldProps = { control, autoComplete: 'off', returnKeyType: 'done' } as const

  return (
    <>
      <FormContent>
        <FormTextField {...textFieldProps} name='title' label={t('details.title')} />
        <FormField control={control} name='type'>
          {input => <SelectField {...input} label={t('details.type')} options={typeOptions} />}
        </FormField>

        <SectionHeader title={t('details.targeting')} />
        <Text color='textSecondary'>{t('details.targetingHint')}</Text>
        {CATALOG_FIELDS.map(({ name, kind }) => (
          <FormField key={name} control={control} name={name}>
            {input => <CatalogField {...input} kind={kind} label={t(`details.${name}`)} />}
          </FormField>
        ))}
        <FormTextField
          {...textFieldProps}
          name='newTags'
          label={t('details.newTags')}
          hint={t('details.newTagsHint')}
        />
        <FormField control={control} name='priority' hint={t('details.priorityHint')}>
          {input => (
            <Row gap='md'>
              <Text variant='rowTitle' flex={1}>
                {t('details.priority')}
              </Text>
              <Stepper {...input} label={t('details.priority')} minimum={0} maximum={MAX_PRIORITY} />
            </Row>
          )}
        </FormField>

        <SectionHeader title={t('details.approval')} />
        <FormTextField
          {...textFieldProps}
          name='approvalCode'
          label={t('details.approvalCode')}
          autoCapitalize='characters'
          autoCorrect={false}
        />
        <FormField control={control} name='expiryDate' hint={t('details.expiryHint')}>
          {input => <DateField {...input} label={t('details.expiryDate')} minimumDate={today} />}
        </FormField>
        {form.watch('expiryDate') !== null && (
          <Row>
            <TextButton
              icon='x'
              label={t('details.removeExpiry')}
              onPress={() => form.setValue('expiryDate', null, { shouldDirty: true, shouldValidate: true })}
            />
          </Row>
        )}
      </FormContent>
      <SaveDraftFooter
        label={t('details.save')}
        form={form}
        buildRequest={details => buildDetailsRequest(item.id, details)}
      />
    </>
  )
}
