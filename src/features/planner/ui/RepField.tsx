import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import type { User } from '@/shared/database'
import { Avatar, SelectField } from '@/shared/ui'

interface RepFieldProps {
  reps: User[]
  value: string
  hasError?: boolean
  onChange: (repId: string) => void
}

export function RepField({ reps, ...fieldProps }: RepFieldProps) {
  const { t } = useTranslation(['planner', 'common'])
  const user = useCurrentUser()
  const options = reps.map(({ id, name }) => ({
    value: id,
    label: id === user.id ? t('currentUser', { name }) : name,
    leading: <Avatar name={name} size={40} />,
  }))
  return <SelectField label={t('common:roles.rep')} options={options} {...fieldProps} />
}
