import { useTranslation } from 'react-i18next'
import { ChemistNotFoundState, useChemist } from '@/entities/chemist'
import { ChemistActions } from '@/features/chemist-form'
import { LocationRow } from '@/features/location-tagging'
import { ProductShareCard, RcpaEntryList } from '@/features/rcpa-history'
import { chemists, type Chemist } from '@/shared/database'
import type { ScreenProps } from '@/shared/navigation'
import {
  Button,
  Column,
  Footer,
  Header,
  PhoneRow,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
  Skeleton,
} from '@/shared/ui'

function ChemistOverview({ chemist }: { chemist: Chemist }) {
  const { t } = useTranslation('chemists')
  return (
    <Column gap='md'>
      <RowGroup>
        <LocationRow table={chemists} record={chemist} />
        {!!chemist.phone && <PhoneRow phone={chemist.phone} />}
      </RowGroup>
      <SectionHeader title={t('segments.audits')} />
      <ProductShareCard filter={{ chemistId: chemist.id }} />
    </Column>
  )
}

export function ChemistDetailScreen({ navigation, route }: ScreenProps<'ChemistDetail'>) {
  const { t } = useTranslation('rcpa')
  const { chemistId } = route.params
  const query = useChemist(chemistId)
  const closeScreen = () => navigation.goBack()
  return (
    <Screen key={chemistId}>
      <Header
        caption={query.data ? t('fields.chemist') : undefined}
        title={query.data?.name}
        actions={query.data && <ChemistActions chemist={query.data} onDeleted={closeScreen} />}
      />
      <QueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {chemist =>
          chemist ? (
            <>
              <RcpaEntryList
                filter={{ chemistId }}
                scope='chemist'
                header={<ChemistOverview chemist={chemist} />}
              />
              <Footer>
                <Button
                  label={t('add')}
                  icon='plus'
                  flex={1}
                  onPress={() => navigation.navigate('RcpaEntry', { chemistId })}
                />
              </Footer>
            </>
          ) : (
            <ChemistNotFoundState onClose={closeScreen} />
          )
        }
      </QueryView>
    </Screen>
  )
}
