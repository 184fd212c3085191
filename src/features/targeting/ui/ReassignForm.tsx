import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { z } from 'zod'
import { useCurrentUser } from '@/entities/session'
import { useTeamMembers, useTerritories } from '@/entities/user'
import { useDatabaseMutation, useDatabaseQuery, type User } from '@/shared/database'
import { i18n } from '@/shared/i18n'
import { radius } from '@/shared/theme'
import { Avatar, Button, FormField, ListRow, SectionHeader, SelectField } from '@/shared/ui'
import { listAffectedPlans, PLAN_ACTIONS, reassignDoctors } from '../api/editDoctors'

const reassignmentSchema = z.object({
  ownerId: z.string().min(1, { error: () => i18n.t('team:reassign.ownerRequired') }),
  territoryId: z.string().min(1, { error: () => i18n.t('team:reassign.territoryRequired') }),
  planAction: z.enum(PLAN_ACTIONS),
})

type ReassignmentValues = z.infer<typeof reassignmentSchema>

const RadioGroup = styled.View`
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radius.control}px;
`

export function ReassignForm({
  doctorIds,
  onSaved,
}: {
  doctorIds: string[]
  onSaved: (ownerName?: string) => void
}) {
  const { t } = useTranslation('team', { keyPrefix: 'reassign' })
  const manager = useCurrentUser()
  const { data: members = [] } = useTeamMembers(manager.id)
  const { data: territories = [] } = useTerritories()
  const { control, handleSubmit, setValue } = useForm<ReassignmentValues>({
    resolver: zodResolver(reassignmentSchema),
    defaultValues: { ownerId: '', territoryId: '', planAction: 'move' },
  })
  const [ownerId, territoryId] = useWatch({ control, name: ['ownerId', 'territoryId'] })
  const assignment = { doctorIds, ownerId, territoryId }
  const { data: affectedPlans = [] } = useDatabaseQuery(
    ['affectedPlans', manager, assignment],
    executor => listAffectedPlans(executor, manager, assignment),
    {
      enabled: ownerId !== '',
      keepsPreviousData: true,
    },
  )
  const candidates = [...members.filter(member => member.active), manager]
  const findCandidate = (userId: string) => candidates.find(user => user.id === userId)
  const findTerritory = (user?: User) => territories.find(territory => territory.id === user?.territoryId)
  const ownerName = findCandidate(ownerId)?.name
  const { mutateAsync: saveAssignment } = useDatabaseMutation(
    (executor, values: ReassignmentValues) => reassignDoctors(executor, manager, { ...values, doctorIds }),
    { onSuccess: () => onSaved(ownerName) },
  )
  const submitForm = handleSubmit(values => saveAssignment(values))

  function selectOwner(userId: string) {
    setValue('ownerId', userId, { shouldValidate: true })
    setValue('territoryId', findTerritory(findCandidate(userId))?.id ?? '', { shouldValidate: true })
  }

  return (
    <>
      <FormField control={control} name='ownerId'>
        {input => (
          <SelectField
            {...input}
            label={t('owner')}
            options={candidates.map(user => ({
              value: user.id,
              label: user.name,
              description: findTerritory(user)?.name,
              leading: <Avatar name={user.name} />,
            }))}
            onChange={selectOwner}
          />
        )}
      </FormField>
      <FormField control={control} name='territoryId' hint={t('territoryHint')}>
        {input => (
          <SelectField
            {...input}
            label={t('territory')}
            options={territories.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </FormField>
      {affectedPlans.length > 0 && (
        <FormField control={control} name='planAction'>
          {input => (
            <>
              <SectionHeader title={t('plans', { count: affectedPlans.length })} />
              <RadioGroup role='radiogroup'>
                {PLAN_ACTIONS.map(action => (
                  <ListRow
                    key={action}
                    title={t(`planActions.${action}.label`, { name: ownerName })}
                    subtitle={t(`planActions.${action}.description`, { name: ownerName })}
                    selection={{ role: 'radio', isSelected: action === input.value }}
                    isHighlighted={action === input.value}
                    onPress={() => input.onChange(action)}
                  />
                ))}
              </RadioGroup>
            </>
          )}
        </FormField>
      )}
      <Button label={t('confirm')} onPress={submitForm} />
    </>
  )
}
