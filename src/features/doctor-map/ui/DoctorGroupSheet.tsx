import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useTranslation } from 'react-i18next'
import { ClassBadge, DoctorAvatar, type TaggedDoctor } from '@/entities/doctor'
import { joinDetails } from '@/shared/lib'
import { ListRow, Sheet, type SheetVisibility } from '@/shared/ui'

const MAX_UNVIRTUALIZED_ROW_COUNT = 8

interface DoctorGroupSheetProps extends SheetVisibility {
  doctors: TaggedDoctor[]
  onSelect: (doctor: TaggedDoctor) => void
}

/** Lists doctors who share one location. */
export function DoctorGroupSheet({ doctors, onSelect, isOpen, onClose }: DoctorGroupSheetProps) {
  const { t } = useTranslation('map')
  const isVirtualized = doctors.length > MAX_UNVIRTUALIZED_ROW_COUNT
  const renderRow = (doctor: TaggedDoctor) => (
    <ListRow
      key={doctor.id}
      title={doctor.name}
      subtitle={joinDetails(doctor.specialty, doctor.clinic)}
      leading={<DoctorAvatar doctor={doctor} />}
      trailing={<ClassBadge doctorClass={doctor.class} />}
      onPress={() => {
        onClose()
        onSelect(doctor)
      }}
    />
  )
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('explore.groupTitle', { count: doctors.length })}
      layout={isVirtualized ? 'tall' : 'rows'}
    >
      {isVirtualized ? (
        <BottomSheetFlatList
          data={doctors}
          renderItem={({ item }: { item: TaggedDoctor }) => renderRow(item)}
        />
      ) : (
        doctors.map(renderRow)
      )}
    </Sheet>
  )
}
