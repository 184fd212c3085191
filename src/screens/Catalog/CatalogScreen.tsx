import { CatalogList } from '@/features/catalog-editor'
import { Screen } from '@/shared/ui'

export function CatalogScreen() {
  return (
    <Screen>
      <CatalogList />
    </Screen>
  )
}
