import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useChemistCount } from '@/entities/chemist'
import { ChemistList } from '@/features/chemist-list'
import { RcpaEntryList } from '@/features/rcpa-history'
import type { ScreenProps } from '@/shared/navigation'
import {
  FloatingButton,
  Header,
  IconButton,
  ReadableColumn,
  Screen,
  SearchField,
  SegmentedControl,
} from '@/shared/ui'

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
            <IconButton
              icon='upload'
              label={t('imports:chemists.title')}
              onPress={() => navigation.navigate('Import', { kind: 'chemists' })}
            />
          )
        }
      >
        <ReadableColumn gap='md'>
          <SegmentedControl
            options={SEGMENTS.map(value => ({ value, label: t(`segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
          {segment === 'chemists' && hasChemists && (
            <SearchField placeholder={t('list.search')} value={searchText} onChange={setSearchText} />
          )}
        </ReadableColumn>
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
