import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTerritories } from '@/entities/user'
import { TerritoryTree } from '@/features/territories'
import type { ScreenProps } from '@/shared/navigation'
import {
  Button,
  EmptyState,
  FloatingButton,
  Header,
  OfflineBanner,
  QueryView,
  Screen,
  SearchField,
} from '@/shared/ui'

export function TerritoriesScreen({ navigation }: ScreenProps<'Territories'>) {
  const { t } = useTranslation('admin')
  const query = useTerritories()
  const [searchText, setSearchText] = useState('')
  const addAction = { label: t('territories.add'), onPress: () => navigation.navigate('TerritoryForm') }
  return (
    <Screen>
      <Header title={t('territories.title')}>
        {query.data?.length !== 0 && (
          <>
            <SearchField placeholder={t('territories.search')} value={searchText} onChange={setSearchText} />
            <OfflineBanner />
          </>
        )}
      </Header>
      <QueryView query={query}>
        {territories =>
          territories.length === 0 ? (
            <EmptyState
              icon='map'
              title={t('territories.emptyTitle')}
              message={t('territories.emptyMessage')}
            >
              <Button icon='plus' {...addAction} />
            </EmptyState>
          ) : (
            <>
              <TerritoryTree territories={territories} searchText={searchText} />
              <FloatingButton {...addAction} />
            </>
          )
        }
      </QueryView>
    </Screen>
  )
}
