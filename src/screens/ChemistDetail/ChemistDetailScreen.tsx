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
  IconTile,
  PhoneRow,
  PROFILE_AVATAR_SIZE,
  ProfileHeading,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
} from '@/shared/ui'

function ChemistHeading({ name }: { name: string }) {
  const { t } = useTranslation('rcpa')
  return (
    <ProfileHeading name={name} avatar={<IconTile icon='shopping-bag' size={PROFILE_AVATAR_SIZE} isRound />}>
      <Text color='textSecondary'>{t('fields.chemist')}</Text>
    </ProfileHeading>
  )
}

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
      <Header actions={query.data && <ChemistActions chemist={query.data} onDeleted={closeScreen} />}>
        {query.data && <ChemistHeading name={query.data.name} />}
      </Header>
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
