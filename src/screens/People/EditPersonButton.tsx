import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { IconButton } from '@/shared/ui'

export function EditPersonButton({ userId }: { userId: string }) {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <IconButton
      icon='edit-2'
      label={t('actions.edit')}
      isTrailing
      onPress={() => navigation.navigate('PersonForm', { userId })}
    />
  )
}
