import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { CatalogEntry } from '@/shared/database'
import { SelectField, toOptions, type FieldInputProps } from '@/shared/ui'
import { useCatalog } from '../model/useCatalog'

interface CatalogFieldProps extends FieldInputProps<string[]> {
  kind: CatalogEntry['kind']
  label: string
}

/** Selects any number of names of `kind`. The initial names remain options even if the catalog lacks them. */
export function CatalogField({ kind, ...fieldProps }: CatalogFieldProps) {
  const { t } = useTranslation('contentAdmin')
  const [initialNames] = useState(fieldProps.value)
  const catalogNames = useCatalog(kind).data?.map(entry => entry.name) ?? []
  return (
    <SelectField
      {...fieldProps}
      isMultiple
      options={toOptions([...new Set([...catalogNames, ...initialNames])])}
      emptyMessage={t('details.emptyCatalog')}
    />
  )
}
