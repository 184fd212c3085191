import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, DateTile, ListRow, Text } from '@/shared/ui'
import type { RcpaEntrySummary } from '../api/queries'
import { formatOwnShare, formatUnitTotals } from '../model/share'

interface RcpaEntryRowProps {
  entry: RcpaEntrySummary
  /** The party that every entry of the list has in common, whose name is omitted. */
  scope?: 'doctor' | 'chemist'
}

/** Opens the entry's detail when pressed. */
export function RcpaEntryRow({ entry, scope }: RcpaEntryRowProps) {
  const navigation = useAppNavigation()
  const summary = joinDetails(entry.products.join(', '), formatUnitTotals(entry))
  return (
    <ListRow
      title={scope === 'doctor' ? entry.chemistName : entry.doctorName}
      subtitle={scope ? summary : entry.chemistName}
      leading={<DateTile date={entry.date} />}
      trailing={<Badge label={formatOwnShare(entry)} tone={entry.totalUnits > 0 ? 'primary' : 'neutral'} />}
      onPress={() => navigation.navigate('RcpaDetail', { entryId: entry.id })}
    >
      {!scope && (
        <Text variant='caption' color='textSecondary'>
          {summary}
        </Text>
      )}
    </ListRow>
  )
}
