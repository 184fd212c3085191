import { useTranslation } from 'react-i18next'
import { PersonDetail } from '@/features/people'
import type { ScreenProps } from '@/shared/navigation'
import { Header, IconButton, Screen } from '@/shared/ui'
import { UserQueryView } from './UserQueryView'

export function PersonScreen({ navigation, route }: ScreenProps<'Person'>) {
  const { t } = useTranslation(['admin', 'common'])
  const { userId } = route.params
  const openForm = () => navigation.navigate('PersonForm', { userId })
  return (
    <Screen>
      <Header
        title={t('person.title')}
        actions={<IconButton icon='edit-2' label={t('common:actions.edit')} onPress={openForm} />}
      />
      <UserQueryView userId={userId}>
        {(user, users) => <PersonDetail user={user} users={users} onEdit={openForm} />}
      </UserQueryView>
    </Screen>
  )
}
