import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { catalogEntries, type CatalogEntry } from '@/shared/database'
import { filterBySearchText, joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  FloatingButton,
  Header,
  NoResultsState,
  OfflineBanner,
  QueryView,
  SearchField,
  SegmentedControl,
} from '@/shared/ui'
import { useCatalogEntries } from '../api/useCatalogEntries'
import { EntryRow, KIND_ICONS, ProductRow } from './EntryRow'

export function CatalogList() {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  const query = useCatalogEntries()
  const [kind, setKind] = useState<CatalogEntry['kind']>('product')
  const [searchText, setSearchText] = useState('')
  const entries = query.data?.filter(entry => entry.kind === kind) ?? []
  const needsSpecialty = entries.length > 0 && !query.data?.some(entry => entry.kind === 'specialty')
  const addAction = {
    label: t(`catalog.${kind}.add`),
    onPress: () => navigation.navigate('CatalogEntry', { kind }),
  }

  return (
    <>
      <Header title={t('catalog.title')}>
        {query.data?.length !== 0 && (
          <SearchField placeholder={t('catalog.search')} value={searchText} onChange={setSearchText} />
        )}
        <SegmentedControl
          options={catalogEntries.kind.enumValues.map(value => ({
            value,
            label: t(`catalog.${value}.plural`),
          }))}
          value={kind}
          onChange={setKind}
        />
        <OfflineBanner />
      </Header>
      <QueryView query={query}>
        {() =>
          entries.length === 0 ? (
            <EmptyState
              icon={KIND_ICONS[kind]}
              title={t(`catalog.${kind}.emptyTitle`)}
              message={t(`catalog.${kind}.emptyMessage`)}
            >
              <Button icon='plus' {...addAction} />
            </EmptyState>
          ) : (
            <>
              <CardList
                items={filterBySearchText(entries, searchText, entry =>
                  joinDetails(entry.name, ...entry.competitorBrands),
                )}
                getKey={entry => entry.id}
                renderRow={entry =>
                  kind === 'product' ? <ProductRow entry={entry} /> : <EntryRow entry={entry} />
                }
                header={
                  needsSpecialty ? (
                    <Banner
                      icon='flag'
                      tone='primary'
                      title={t('catalog.specialtyNext')}
                      message={t('catalog.specialty.emptyMessage')}
                      onPress={() => setKind('specialty')}
                    />
                  ) : undefined
                }
                emptyState={<NoResultsState />}
                scrollResetKey={kind + searchText}
                hasFloatingButton
              />
              <FloatingButton {...addAction} />
            </>
          )
        }
      </QueryView>
    </>
  )
}
