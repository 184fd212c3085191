import { useTranslation } from 'react-i18next'
import type { Doctor } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { Chip, ChipGroup, SectionHeader, Text, TextButton } from '@/shared/ui'

export function DoctorInterests({ doctor }: { doctor: Doctor }) {
  const { t } = useTranslation(['doctors', 'common'])
  const navigation = useAppNavigation()
  const isEmpty = doctor.interests.length === 0
  return (
    <>
      <SectionHeader title={t('fields.interests')}>
        {isEmpty && (
          <TextButton
            label={t('common:actions.add')}
            accessibilityLabel={t('detail.addInterests')}
            icon='plus'
            onPress={() => navigation.navigate('DoctorForm', { doctorId: doctor.id })}
          />
        )}
      </SectionHeader>
      {isEmpty ? (
        <Text color='textSecondary'>{t('detail.noInterests')}</Text>
      ) : (
        <ChipGroup>
          {doctor.interests.map(interest => (
            <Chip key={interest} label={interest} />
          ))}
        </ChipGroup>
      )}
    </>
  )
}
