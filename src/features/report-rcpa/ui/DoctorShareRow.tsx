import { CLASS_TONES } from '@/entities/doctor'
import { formatOwnShare, formatUnitTotals } from '@/entities/rcpa'
import { useAppNavigation, type ReportScope } from '@/shared/navigation'
import { Avatar, ListRow, Text } from '@/shared/ui'
import type { DoctorShare } from '../api/queries'

export function DoctorShareRow({ doctor, scope }: { doctor: DoctorShare; scope: ReportScope }) {
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={doctor.name}
      subtitle={formatUnitTotals(doctor)}
      leading={<Avatar name={doctor.name} tone={doctor.class ? CLASS_TONES[doctor.class] : 'neutral'} />}
      trailing={
        <Text variant='section' color={doctor.totalUnits > 0 ? 'text' : 'textSecondary'}>
          {formatOwnShare(doctor)}
        </Text>
      }
      onPress={() =>
        navigation.navigate('ReportRcpaEntries', { scope, title: doctor.name, doctorId: doctor.id })
      }
    />
  )
}
