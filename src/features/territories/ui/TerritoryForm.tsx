import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { buildTerritoryOption, flattenTerritoryTree, useAdminRequest } from '@/entities/administration'
import { useUsers } from '@/entities/user'
import type { ApiSchemas } from '@/shared/api'
import type { Territory } from '@/shared/database'
import { useAppNavigation } from '@/shared/navigation'
import {
  Button,
  Column,
  FormContent,
  FormField,
  FormTextField,
  NullableSelectField,
  OfflineBanner,
  requestConfirmation,
  RequestFooter,
  showToast,
  Text,
} from '@/shared/ui'
import { requiredNameSchema } from '@/shared/validation'
import { TerritoryMembers } from './TerritoryMembers'

const territorySchema = z.object({ name: requiredNameSchema, parentId: z.string().nullable() })

const ERROR_FIELDS = {
  territory_name_taken: 'name',
  territory_cycle: 'parentId',
} as const

interface TerritoryFormProps {
  /** Omitted for a new territory. */
  territoryId?: string
  territories: Territory[]
}

export function TerritoryForm({ territoryId, territories }: TerritoryFormProps) {
  const { t } = useTranslation(['admin', 'common'])
  const navigation = useAppNavigation()
  const sendRequest = useAdminRequest<ApiSchemas['TerritoryRequest']>()
  const [isDeleted, setIsDeleted] = useState(false)
  const { name = '', parentId = null } = territories.find(({ id }) => id === territoryId) ?? {}
  const form = useForm({ resolver: zodResolver(territorySchema), defaultValues: { name, parentId } })
  const parentOptions = flattenTerritoryTree(territories)
    .filter(node => [...node.ancestors, node].every(({ id }) => id !== territoryId))
    .map(buildTerritoryOption)
  const members = useUsers().data?.filter(user => user.territoryId === territoryId) ?? []
  const isInUse = members.length > 0 || territories.some(other => other.parentId === territoryId)
  const url = territoryId ? `/territories/${territoryId}` : '/territories'

  // Runs after RequestFooter has unmounted, so that its discard guard does not ask about a deleted territory.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack()
    }
  }, [isDeleted, navigation])

  async function deleteTerritory() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-2',
      title: t('territories.deleteTitle', { name }),
      message: t('territories.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await sendRequest({ method: 'DELETE', url })
      showToast(t('territories.deleted', { name }))
      setIsDeleted(true)
    }
  }

  return (
    <>
      <FormContent>
        <OfflineBanner />
        <FormTextField
          control={form.control}
          name='name'
          label={t('name')}
          autoCapitalize='words'
          returnKeyType='done'
        />
        <FormField control={form.control} name='parentId' hint={t('territories.parentHint')}>
          {input => (
            <NullableSelectField
              {...input}
              label={t('territories.parent')}
              nullLabel={t('territories.noParent')}
              options={parentOptions}
            />
          )}
        </FormField>
        {members.length > 0 && <TerritoryMembers members={members} />}
        {!!territoryId && (
          <Column paddingY='md'>
            {isInUse ? (
              <Text variant='caption' color='textSecondary' align='center'>
                {t('territories.inUse')}
              </Text>
            ) : (
              <Button
                icon='trash-2'
                variant='danger'
                label={t('territories.delete')}
                onPress={deleteTerritory}
              />
            )}
          </Column>
        )}
      </FormContent>
      {!isDeleted && (
        <RequestFooter
          form={form}
          label={t('territories.save')}
          successMessage={t('territories.saved')}
          errorFields={ERROR_FIELDS}
          sendRequest={data => sendRequest({ method: territoryId ? 'PUT' : 'POST', url, data })}
        />
      )}
    </>
  )
}
