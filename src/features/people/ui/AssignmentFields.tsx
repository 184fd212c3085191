import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { buildTerritoryOption, flattenTerritoryTree } from '@/entities/administration'
import { useTeamMembers, useTerritories } from '@/entities/user'
import type { User } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import { Banner, FormField, NullableSelectField, SectionHeader } from '@/shared/ui'
import { findTerritoryManager } from '../model/findTerritoryManager'
import type { personSchema } from '../model/personSchema'
import { PersonField } from './PersonField'

interface AssignmentFieldsProps {
  form: UseFormReturn<z.infer<typeof personSchema>>
  /** Omitted for an invitation. */
  user?: User
  users: User[]
}

/** The territory and the manager of a user who is not an admin. */
export function AssignmentFields({ form: { control, setValue }, user, users }: AssignmentFieldsProps) {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  const [role, territoryId, managerId] = useWatch({ control, name: ['role', 'territoryId', 'managerId'] })
  const { data: territories } = useTerritories()
  const nodes = flattenTerritoryTree(territories ?? [])
  const { data: teamMembers = [] } = useTeamMembers(user?.id ?? '')
  const cyclicIds = new Set([user?.id, ...teamMembers.map(({ id }) => id)])
  const managers = users.filter(
    other => other.id === managerId || (other.role === 'manager' && other.active && !cyclicIds.has(other.id)),
  )

  function findDefaultManagerId(nodeId: string | null): string | undefined {
    const node = nodes.find(({ id }) => id === nodeId)
    return node && findTerritoryManager(node, managers)?.id
  }

  /** Keeps a manager who is not the default of the previous territory. */
  function proposeManager(newTerritoryId: string | null) {
    const proposedId = findDefaultManagerId(newTerritoryId)
    if (role === 'rep' && proposedId && (!managerId || managerId === findDefaultManagerId(territoryId))) {
      setValue('managerId', proposedId, { shouldDirty: true })
    }
  }

  return (
    <>
      <SectionHeader title={t('personForm.assignment')} />
      {territories?.length === 0 && (
        <Banner
          icon='map'
          title={t('territories.emptyTitle')}
          message={t('personForm.addTerritory')}
          onPress={() => navigation.navigate('TerritoryForm')}
        />
      )}
      <FormField
        control={control}
        name='territoryId'
        hint={user?.territoryId ? t('personForm.moveHint') : undefined}
      >
        {input => (
          <NullableSelectField
            {...input}
            label={t('person.territory')}
            options={nodes.map(buildTerritoryOption)}
            emptyMessage={t('personForm.addTerritory')}
            onChange={value => {
              proposeManager(value)
              input.onChange(value)
            }}
          />
        )}
      </FormField>
      <FormField
        control={control}
        name='managerId'
        hint={role === 'rep' && !managerId ? t('personForm.noManagerHint') : undefined}
      >
        {input => (
          <PersonField
            {...input}
            label={t('person.manager')}
            nullLabel={t('person.noManager')}
            users={managers}
          />
        )}
      </FormField>
    </>
  )
}
