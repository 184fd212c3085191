import { useTranslation } from 'react-i18next'
import { PersonDetail } from '@/features/people'
import type { ScreenProps } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'
import { EditPersonButton } from './EditPersonButton'
import { UserQueryView } from './UserQueryView'

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { t } = useTranslation('admin')
  const { userId } = route.params
  return (
    <Screen>
      <Header title={t('person.title')} actions={<EditPersonButton userId={userId} />} />
      <UserQueryView userId={userId}>
        {(user, users) => <PersonDetail user={user} users={users} />}
      </UserQueryView>
    </Screen>
  )
}
