import { useTranslation } from 'react-i18next'
import { HandoverForm } from '@/features/people'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'
import { UserQueryView } from './UserQueryView'

export function HandoverScreen({ route }: ScreenProps<'Handover'>) {
  const { t } = useTranslation('admin')
  return (
    <Screen>
      <Header title={t('handover.title')} />
      <UserQueryView userId={route.params.userId}>
        {(leaver, users) => <HandoverForm leaver={leaver} users={users} />}
      </UserQueryView>
    </Screen>
  )
}
