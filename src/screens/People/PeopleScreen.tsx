import { CatalogRow } from '@/features/catalog-editor'
import { SetupGuide } from '@/features/company-setup'
import { PeopleList } from '@/features/people'
import { SyncIndicator } from '@/features/sync'
import { TerritoriesRow } from '@/features/territories'
import { RowGroup, Screen } from '@/shared/ui'

export function PeopleScreen() {
  return (
    <Screen>
      <PeopleList
        headerActions={<SyncIndicator />}
        overview={
          <SetupGuide>
            <RowGroup>
              <TerritoriesRow />
              <CatalogRow />
            </RowGroup>
          </SetupGuide>
        }
      />
    </Screen>
  )
}
