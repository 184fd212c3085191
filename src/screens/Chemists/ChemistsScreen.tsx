import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useChemistCount } from '@/entities/chemist'
import { ChemistList } from '@/features/chemist-list'
import { RcpaEntryList } from '@/features/rcpa-history'
import type { ScreenProps } from '@/shared/navigation'
import { FloatingButton, Header, Screen, SearchField, SegmentedControl, TextButton } from '@/shared/ui'

const SEGMENTS = ['chemists', 'audits'] as const

export function ChemistsScreen({ navigation }: ScreenProps<'Chemists'>) {
  const { t } = useTranslation(['chemists', 'rcpa', 'imports'])
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('chemists')
  const [searchText, setSearchText] = useState('')
  const hasChemists = useChemistCount().data !== 0
  return (
    <Screen>
      <Header
        title={t('title')}
        actions={
          segment === 'chemists' && (
            <TextButton
              label={t('list.import')}
              accessibilityLabel={t('imports:chemists.title')}
              onPress={() => navigation.navigate('Import', { kind: 'chemists' })}
            />
          )
        }
      >
        <SegmentedControl
          options={SEGMENTS.map(value => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
        {segment === 'chemists' && hasChemists && (
          <SearchField placeholder={t('list.search')} value={searchText} onChange={setSearchText} />
        )}
      </Header>
      {segment === 'chemists' ? (
        <ChemistList searchText={searchText} />
      ) : (
        <>
          <RcpaEntryList filter={{}} hasFloatingButton />
          <FloatingButton label={t('rcpa:add')} onPress={() => navigation.navigate('RcpaEntry')} />
        </>
      )}
    </Screen>
  )
}
