import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAdminRequest } from '@/entities/administration'
import type { ApiSchemas } from '@/shared/api'
import type { User } from '@/shared/database'
import {
  FormContent,
  FormField,
  FormTextField,
  OfflineBanner,
  RadioChips,
  RequestFooter,
  SectionHeader,
} from '@/shared/ui'
import { personSchema } from '../model/personSchema'
import { AssignmentFields } from './AssignmentFields'

const ERROR_FIELDS = {
  email_taken: 'email',
  // The server's address check is the only one that is stricter than the form's.
  invalid_request: 'email',
  last_admin: 'role',
  manager_has_reports: 'role',
  user_has_customers: 'role',
  invalid_manager: 'managerId',
  manager_cycle: 'managerId',
  territory_not_found: 'territoryId',
} as const

interface PersonFormProps {
  /** Omitted for an invitation. */
  user?: User
  /** Supplies the initial role, territory and manager of an invitation. */
  predecessor?: User
  users: User[]
}

export function PersonForm({ user, predecessor, users }: PersonFormProps) {
  const { t } = useTranslation(['admin', 'common'])
  const sendRequest = useAdminRequest<ApiSchemas['UserRequest']>()
  const { role = 'rep', managerId = null, territoryId = null } = user ?? predecessor ?? {}
  const form = useForm({
    resolver: zodResolver(personSchema),
    defaultValues: { name: user?.name ?? '', email: user?.email ?? '', role, managerId, territoryId },
  })
  const { control } = form
  const selectedRole = useWatch({ control, name: 'role' })
  const endpoint = user ? { method: 'PUT', url: `/users/${user.id}` } : { method: 'POST', url: '/users' }

  return (
    <>
      <FormContent>
        <OfflineBanner />
        <FormTextField
          control={control}
          name='name'
          label={t('personForm.name')}
          autoCapitalize='words'
          autoComplete='off'
        />
        <FormTextField
          control={control}
          name='email'
          label={t('personForm.email')}
          hint={t(user ? 'personForm.emailHint' : 'personForm.invitationHint')}
          inputMode='email'
          autoCapitalize='none'
          autoComplete='off'
          autoCorrect={false}
          returnKeyType='done'
        />
        <SectionHeader title={t('person.role')} />
        <FormField control={control} name='role' hint={t(`personForm.roleHints.${selectedRole}`)}>
          {({ value, onChange }) => (
            <RadioChips
              label={t('person.role')}
              options={personSchema.shape.role.options.map(option => ({
                value: option,
                label: t(`common:roles.${option}`),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
        {selectedRole !== 'admin' && <AssignmentFields form={form} user={user} users={users} />}
      </FormContent>
      <RequestFooter
        form={form}
        label={t(user ? 'saveChanges' : 'personForm.invite')}
        successMessage={t(user ? 'saved' : 'personForm.invited')}
        errorFields={ERROR_FIELDS}
        sendRequest={data => sendRequest({ ...endpoint, data })}
      />
    </>
  )
}
