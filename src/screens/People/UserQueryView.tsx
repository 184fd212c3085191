import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useUsers } from '@/entities/user'
import type { User } from '@/shared/database'
import { EmptyState, QueryView } from '@/shared/ui'

interface UserQueryViewProps {
  userId: string
  children: (user: User, users: User[]) => ReactNode
}

export function UserQueryView({ userId, children }: UserQueryViewProps) {
  const { t } = useTranslation('admin')
  return (
    <QueryView query={useUsers()}>
      {users => {
        const user = users.find(({ id }) => id === userId)
        return user ? (
          children(user, users)
        ) : (
          <EmptyState icon='user-x' tone='neutral' title={t('person.notFound')} />
        )
      }}
    </QueryView>
  )
}
