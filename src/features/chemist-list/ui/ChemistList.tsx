import { useDeferredValue, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useChemists, type ChemistSummary } from '@/entities/chemist'
import { formatRelativeDay } from '@/shared/i18n'
import { createTextSearch, joinDetails } from '@/shared/lib'
import { formatDistanceTo, useCurrentPosition } from '@/shared/location'
import { useAppNavigation } from '@/shared/navigation'
import {
  Button,
  CardList,
  EmptyState,
  FloatingButton,
  IconTile,
  ListRow,
  NoResultsState,
  QueryView,
  Text,
} from '@/shared/ui'

const getSearchableText = ({ name, address }: ChemistSummary) => `${name} ${address}`

function ChemistRow({ chemist, distanceText }: { chemist: ChemistSummary; distanceText: string | null }) {
  const { t } = useTranslation('chemists')
  const navigation = useAppNavigation()
  const { id: chemistId, name, address, lastAuditDate } = chemist
  return (
    <ListRow
      title={name}
      subtitle={address}
      leading={<IconTile icon='shopping-bag' />}
      hasChevron
      onPress={() => navigation.navigate('ChemistDetail', { chemistId })}
    >
      <Text variant='caption' color='textSecondary'>
        {joinDetails(
          distanceText && t('list.distance', { distance: distanceText }),
          lastAuditDate ? t('list.lastAudit', { day: formatRelativeDay(lastAuditDate) }) : t('list.noAudits'),
        )}
      </Text>
    </ListRow>
  )
}

export function ChemistList({ searchText }: { searchText: string }) {
  const { t } = useTranslation(['chemists', 'imports'])
  const navigation = useAppNavigation()
  const query = useChemists()
  const { position } = useCurrentPosition({ canPrompt: false })
  const deferredSearchText = useDeferredValue(searchText)
  const searchChemists = useMemo(() => createTextSearch(query.data ?? [], getSearchableText), [query.data])
  const openForm = () => navigation.navigate('ChemistForm')
  return (
    <QueryView query={query}>
      {chemists =>
        chemists.length === 0 ? (
          <EmptyState icon='shopping-bag' title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
            <Button label={t('add')} icon='plus' onPress={openForm} />
            <Button
              label={t('imports:open')}
              icon='upload'
              variant='secondary'
              onPress={() => navigation.navigate('Import', { kind: 'chemists' })}
            />
          </EmptyState>
        ) : (
          <>
            <CardList
              items={searchChemists(deferredSearchText)}
              getKey={chemist => chemist.id}
              renderRow={chemist => (
                <ChemistRow chemist={chemist} distanceText={formatDistanceTo(position, chemist)} />
              )}
              emptyState={<NoResultsState />}
              scrollResetKey={deferredSearchText}
              hasFloatingButton
            />
            <FloatingButton label={t('add')} onPress={openForm} />
          </>
        )
      }
    </QueryView>
  )
}
