import { PersonAvatar } from '@/entities/administration'
import type { User } from '@/shared/database'
import { NullableSelectField, type FieldInputProps } from '@/shared/ui'
import { useUserDescriber } from '../model/useUserDescriber'

interface PersonFieldProps extends FieldInputProps<string | null> {
  label: string
  users: User[]
  nullLabel?: string
  emptyMessage?: string
}

export function PersonField({ users, ...fieldProps }: PersonFieldProps) {
  const describeUser = useUserDescriber()
  const options = users.map(user => ({
    value: user.id,
    label: user.name,
    description: describeUser(user),
    leading: <PersonAvatar user={user} size={40} />,
  }))
  return <NullableSelectField {...fieldProps} options={options} />
}
