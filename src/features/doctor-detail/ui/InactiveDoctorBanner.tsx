import { useTranslation } from 'react-i18next'
import { useDatabaseMutation } from '@/shared/database'
import { Banner, showToast, TextButton } from '@/shared/ui'
import { reactivateDoctor } from '../api/doctorStatus'

export function InactiveDoctorBanner({ doctorId }: { doctorId: string }) {
  const { t } = useTranslation('doctors')
  const { mutate } = useDatabaseMutation(reactivateDoctor, {
    onSuccess: () => showToast(t('inactive.reactivated')),
  })
  return (
    <Banner
      icon='user-x'
      title={t('inactive.title')}
      message={t('inactive.message')}
      action={
        <TextButton label={t('inactive.reactivate')} color='warning' onPress={() => mutate(doctorId)} />
      }
    />
  )
}
