import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FLAG_SEGMENTS, FlaggedCallList, type FlagSegment } from '@/features/sample-flags'
import { Header, Screen, SegmentedControl } from '@/shared/ui'

export function SampleFlagsScreen() {
  const { t } = useTranslation('samples')
  const [segment, setSegment] = useState<FlagSegment>('open')
  return (
    <Screen>
      <Header title={t('flags.title')}>
        <SegmentedControl
          options={FLAG_SEGMENTS.map(value => ({ value, label: t(`flags.${value}.label`) }))}
          value={segment}
          onChange={setSegment}
        />
      </Header>
      <FlaggedCallList segment={segment} />
    </Screen>
  )
}
