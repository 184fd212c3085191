import { useTranslation } from 'react-i18next'
import { CatalogEntryForm, useCatalogEntries } from '@/features/catalog-editor'
import type { ScreenProps } from '@/shared/navigation'
import { Header, QueryView, Screen } from '@/shared/ui'

export function CatalogEntryScreen({ route }: ScreenProps<'CatalogEntry'>) {
  const { t } = useTranslation('admin')
  const query = useCatalogEntries()
  const { kind, entryId } = route.params
  return (
    <Screen>
      <Header title={t(entryId ? 'catalog.product.edit' : `catalog.${kind}.add`)} />
      <QueryView query={query}>
        {entries => <CatalogEntryForm kind={kind} entry={entries.find(({ id }) => id === entryId)} />}
      </QueryView>
    </Screen>
  )
}
