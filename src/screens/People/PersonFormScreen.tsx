import { useTranslation } from 'react-i18next'
import { useUsers } from '@/entities/user'
import { PersonForm } from '@/features/people'
import type { ScreenProps } from '@/shared/navigation'
import { Header, QueryView, Screen } from '@/shared/ui'

export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>) {
  const { t } = useTranslation('admin')
  const { userId, predecessorId } = route.params ?? {}
  const query = useUsers()
  return (
    <Screen>
      <Header title={t(userId ? 'personForm.editTitle' : 'personForm.inviteTitle')} />
      <QueryView query={query}>
        {users => (
          <PersonForm
            user={users.find(({ id }) => id === userId)}
            predecessor={users.find(({ id }) => id === predecessorId)}
            users={users}
          />
        )}
      </QueryView>
    </Screen>
  )
}
