import { useTranslation } from 'react-i18next'
import { useTerritories } from '@/entities/user'
import { TerritoryForm } from '@/features/territories'
import type { ScreenProps } from '@/shared/navigation'
import { Header, QueryView, Screen } from '@/shared/ui'

export function TerritoryFormScreen({ route }: ScreenProps<'TerritoryForm'>) {
  const { t } = useTranslation('admin')
  const query = useTerritories()
  const territoryId = route.params?.territoryId
  return (
    <Screen>
      <Header title={t(territoryId ? 'territories.edit' : 'territories.add')} />
      <QueryView query={query}>
        {territories => <TerritoryForm territoryId={territoryId} territories={territories} />}
      </QueryView>
    </Screen>
  )
}
