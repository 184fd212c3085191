import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import { PersonChip } from '@/entities/user'
import { SampleFlagsCard } from '@/features/sample-flags'
import { StockList, useStockLots } from '@/features/sample-stock'
import { IncompleteHistoryBanner } from '@/features/sync'
import type { ScreenProps } from '@/shared/navigation'
import { Button, ChipGroup, FloatingButton, Header, QueryView, Screen, SearchField } from '@/shared/ui'

export function SampleStockScreen({ navigation }: ScreenProps<'SampleStock'>) {
  const { t } = useTranslation('samples')
  const user = useCurrentUser()
  const isManager = user.role === 'manager'
  const [repId, setRepId] = useState<string>()
  const [searchText, setSearchText] = useState('')
  const query = useStockLots(repId)
  const hasLots = query.data?.length !== 0
  const openIssueForm = () => navigation.navigate('StockIssue', { repId })
  return (
    <Screen>
      <Header title={t('stock.title')}>
        {(hasLots || repId !== undefined) && (
          <>
            <SearchField placeholder={t('stock.search')} value={searchText} onChange={setSearchText} />
            {isManager && (
              <ChipGroup>
                <PersonChip manager={user} repId={repId} onChange={setRepId} />
              </ChipGroup>
            )}
          </>
        )}
      </Header>
      <QueryView query={query}>
        {lots => (
          <StockList
            lots={lots}
            searchText={searchText}
            notices={
              <>
                {hasLots && <IncompleteHistoryBanner message={t('stock.incompleteMessage')} />}
                {isManager && <SampleFlagsCard />}
              </>
            }
            emptyAction={isManager && <Button icon='plus' label={t('issue.title')} onPress={openIssueForm} />}
          />
        )}
      </QueryView>
      {isManager && hasLots && <FloatingButton label={t('issue.title')} onPress={openIssueForm} />}
    </Screen>
  )
}
