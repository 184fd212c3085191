import { useTranslation } from 'react-i18next'
import { DoctorAvatar } from '@/entities/doctor'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Badge, Button, Column, ListRow, Sheet, Text, type SheetVisibility } from '@/shared/ui'
import type { Duplicate } from '../api/listLikelyDuplicates'

interface DuplicateSheetProps extends SheetVisibility {
  duplicates: Duplicate[]
  onSave: () => unknown
}

export function DuplicateSheet({ duplicates, onSave, ...sheetProps }: DuplicateSheetProps) {
  const { t } = useTranslation(['doctors', 'common'])
  const navigation = useAppNavigation()

  function openDoctor(doctorId: string) {
    sheetProps.onClose()
    navigation.push('DoctorDetail', { doctorId })
  }

  return (
    <Sheet {...sheetProps} title={t('duplicate.title')} layout='rows'>
      <Column paddingX='lg' paddingY='xs'>
        <Text color='textSecondary'>{t('duplicate.message')}</Text>
      </Column>
      {duplicates.map(doctor => (
        <ListRow
          key={doctor.id}
          title={doctor.name}
          subtitle={joinDetails(doctor.specialty, doctor.clinic)}
          leading={<DoctorAvatar doctor={doctor} />}
          trailing={!doctor.active && <Badge label={t('inactive.label')} tone='warning' />}
          hasChevron
          onPress={() => openDoctor(doctor.id)}
        />
      ))}
      <Column gap='md' paddingX='lg' paddingY='sm'>
        <Button label={t('common:form.keepEditing')} onPress={sheetProps.onClose} />
        <Button label={t('duplicate.save')} variant='secondary' onPress={onSave} />
      </Column>
    </Sheet>
  )
}
