import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '@/shared/navigation'
import { MenuRow } from '@/shared/ui'

export function ChangePasswordRow() {
  const { t } = useTranslation('accounts')
  const navigation = useAppNavigation()
  return (
    <MenuRow
      icon='lock'
      tone='neutral'
      title={t('changePassword.title')}
      onPress={() => navigation.navigate('ChangePassword')}
    />
  )
}
