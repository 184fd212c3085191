import { useState } from 'react'
import { useUsers } from '@/entities/user'
import { CatalogRow } from '@/features/catalog-editor'
import { SetupGuide } from '@/features/company-setup'
import { PeopleList } from '@/features/people'
import { SyncIndicator } from '@/features/sync'
import { TerritoriesRow } from '@/features/territories'
import type { TabScreenProps } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import { ListPane, Row, RowGroup, Screen } from '@/shared/ui'
import { PersonPane } from './PersonPane'

export function PeopleScreen({ navigation }: TabScreenProps<'People'>) {
  const isTablet = useIsTablet()
  const [selectedUserId, setSelectedUserId] = useState<string>()
  const { data: users = [] } = useUsers()
  // While the admin is the only user, the setup guide takes the whole screen.
  const paneUserId = isTablet && users.length > 1 ? (selectedUserId ?? users[0]!.id) : undefined
  return (
    <Row flex={1} align='stretch'>
      <ListPane $isSplit={!!paneUserId}>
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
            selectedUserId={paneUserId}
            onSelectUser={
              paneUserId ? setSelectedUserId : userId => navigation.navigate('Person', { userId })
            }
          />
        </Screen>
      </ListPane>
      {!!paneUserId && <PersonPane key={paneUserId} userId={paneUserId} />}
    </Row>
  )
}
