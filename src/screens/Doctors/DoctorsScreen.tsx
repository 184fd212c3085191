import { useCallback, useState } from 'react'
import { useDoctors } from '@/entities/doctor'
import { DoctorList } from '@/features/doctor-list'
import type { TabScreenProps } from '@/shared/navigation'
import { useIsTablet } from '@/shared/theme'
import { ListPane, Row } from '@/shared/ui'
import { DoctorDetailPane } from './DoctorDetailPane'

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
