import { useTranslation } from 'react-i18next'
import { IconTile, ListRow, Text } from '@/shared/ui'
import { formatLot } from '../model/lots'
import type { SampleValues } from '../model/sampleRules'

export function SampleRow({ line, onPress }: { line: SampleValues; onPress?: () => void }) {
  const { t } = useTranslation('calls')
  return (
    <ListRow
      title={line.product}
      subtitle={line.lotNumber ? formatLot(line.lotNumber) : undefined}
      leading={<IconTile icon='package' />}
      trailing={<Text variant='label'>{t('sampleCount', { count: line.qty })}</Text>}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  )
}
