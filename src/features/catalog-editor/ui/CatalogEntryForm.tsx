import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { useAdminRequest } from '@/entities/administration'
import type { ApiSchemas } from '@/shared/api'
import type { CatalogEntry } from '@/shared/database'
import { FormContent, FormTextField, OfflineBanner, RequestFooter, RowGroup } from '@/shared/ui'
import { entrySchema } from '../model/entrySchema'
import { EntryRow } from './EntryRow'
import { ProductFields } from './ProductFields'

interface CatalogEntryFormProps {
  kind: CatalogEntry['kind']
  /** The product to edit. Omitted for a new entry. */
  entry?: CatalogEntry
}

export function CatalogEntryForm({ kind, entry }: CatalogEntryFormProps) {
  const { t } = useTranslation('admin')
  const sendRequest = useAdminRequest<ApiSchemas['CatalogEntryRequest' | 'ProductSettingsRequest']>()
  const form = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: {
      name: entry?.name ?? '',
      competitorBrands: entry?.competitorBrands ?? [],
      brandText: '',
      yearlySampleLimit: String(entry?.yearlySampleLimit ?? ''),
      requiresSignature: entry?.requiresSignature ?? false,
    },
  })

  function saveEntry({ name, ...settings }: z.output<typeof entrySchema>) {
    return entry
      ? sendRequest({ method: 'PUT', url: `/catalog/${entry.id}`, data: settings })
      : sendRequest({ method: 'POST', url: '/catalog', data: { kind, name, ...settings } })
  }

  return (
    <>
      <FormContent>
        <OfflineBanner />
        {entry ? (
          <RowGroup>
            <EntryRow entry={entry} />
          </RowGroup>
        ) : (
          <FormTextField
            control={form.control}
            name='name'
            label={t('name')}
            hint={t('catalog.nameHint')}
            autoCorrect={false}
            returnKeyType='done'
          />
        )}
        {kind === 'product' && <ProductFields form={form} />}
      </FormContent>
      <RequestFooter
        form={form}
        label={t(`catalog.${kind}.save`)}
        successMessage={t(`catalog.${kind}.saved`)}
        errorFields={{ catalog_name_taken: 'name' }}
        sendRequest={saveEntry}
      />
    </>
  )
}
