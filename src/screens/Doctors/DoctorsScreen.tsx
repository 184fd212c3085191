import { useCallback, useState } from 'react'
import { styled } from 'styled-components/native'
import { useDoctors } from '@/entities/doctor'
import { DoctorList } from '@/features/doctor-list'
import type { TabScreenProps } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import { Row } from '@/shared/ui'
import { DoctorDetailPane } from './DoctorDetailPane'

const ListPane = styled.View<{ $isSplit: boolean }>(({ theme, $isSplit }) =>
  $isSplit
    ? { width: '40%', minWidth: 320, maxWidth: 400, borderRightWidth: 1, borderColor: theme.colors.border }
    : { flex: 1 },
)

export function DoctorsScreen({ navigation }: TabScreenProps<'Doctors'>) {
  const isTablet = useIsTablet()
  const [selectedDoctorId, setSelectedDoctorId] = useState<string>()
  const firstDoctorId = useDoctors().data?.[0]?.id
  const paneDoctorId = isTablet ? (selectedDoctorId ?? firstDoctorId) : undefined
  const openDetailScreen = useCallback(
    (doctorId: string) => navigation.navigate('DoctorDetail', { doctorId }),
    [navigation],
  )
  return (
    <Row flex={1} align='stretch'>
      <ListPane $isSplit={!!paneDoctorId}>
        <DoctorList
          selectedDoctorId={paneDoctorId}
          onSelectDoctor={isTablet ? setSelectedDoctorId : openDetailScreen}
        />
      </ListPane>
      {!!paneDoctorId && (
        <DoctorDetailPane
          key={paneDoctorId}
          doctorId={paneDoctorId}
          onClose={() => setSelectedDoctorId(undefined)}
        />
      )}
    </Row>
  )
}
