import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { PersonAvatar, useAdminRequest } from '@/entities/administration'
import { useTeamMembers } from '@/entities/user'
import type { ApiSchemas } from '@/shared/api'
import type { User } from '@/shared/database'
import { formatTimeAgo, i18n } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import {
  Banner,
  Card,
  FormContent,
  FormField,
  Icon,
  ListRow,
  OfflineBanner,
  RequestFooter,
  Row,
  RowGroup,
  SectionHeader,
  SwitchRow,
  Text,
  TextButton,
} from '@/shared/ui'
import { useUserSummary } from '../api/useUserSummary'
import { useUserDescriber } from '../model/useUserDescriber'
import { PersonField } from './PersonField'

const handoverSchema = z.object({
  successorId: z
    .string()
    .nullable()
    .pipe(z.string({ error: () => i18n.t('admin:handover.successorRequired') })),
  disablesLeaver: z.boolean(),
})

function EffectRow({ text }: { text: string }) {
  return (
    <Row gap='md'>
      <Icon name='check' size={18} color='primary' />
      <Text flex={1}>{text}</Text>
    </Row>
  )
}

function LeaverWarnings({ leaver, disablesLeaver }: { leaver: User; disablesLeaver: boolean }) {
  const { t } = useTranslation('admin', { keyPrefix: 'handover' })
  const { lastSyncAt, sampleUnitCount = 0 } = useUserSummary(leaver).data ?? {}
  return (
    <>
      {disablesLeaver && !!lastSyncAt && (
        <Banner
          icon='refresh-cw'
          tone='info'
          title={t('lastSync', { timeAgo: formatTimeAgo(lastSyncAt) })}
          message={t('syncHint')}
        />
      )}
      {sampleUnitCount > 0 && (
        <Banner
          icon='package'
          title={t('stockTitle', { count: sampleUnitCount })}
          message={t('stockMessage')}
        />
      )}
    </>
  )
}

export function HandoverForm({ leaver, users }: { leaver: User; users: User[] }) {
  const { t } = useTranslation('admin')
  const navigation = useAppNavigation()
  const sendRequest = useAdminRequest<ApiSchemas['HandoverRequest']>()
  const describeUser = useUserDescriber()
  const form = useForm({
    resolver: zodResolver(handoverSchema),
    defaultValues: { successorId: null, disablesLeaver: true },
  })
  const { control } = form
  const [successorId, disablesLeaver] = useWatch({ control, name: ['successorId', 'disablesLeaver'] })
  const candidates = users.filter(
    ({ id, active, role }) => id !== leaver.id && active && role === leaver.role,
  )
  const successor = candidates.find(({ id }) => id === successorId)
  const isAboveLeaver = useTeamMembers(successorId ?? '').data?.some(({ id }) => id === leaver.id)

  return (
    <>
      <FormContent>
        <OfflineBanner />
        <SectionHeader title={t('handover.from')} />
        <RowGroup>
          <ListRow
            title={leaver.name}
            subtitle={describeUser(leaver)}
            leading={<PersonAvatar user={leaver} />}
          />
          {leaver.active && (
            <FormField control={control} name='disablesLeaver'>
              {input => (
                <SwitchRow {...input} title={t('handover.disable')} subtitle={t('handover.disableHint')} />
              )}
            </FormField>
          )}
        </RowGroup>
        <LeaverWarnings leaver={leaver} disablesLeaver={leaver.active && disablesLeaver} />
        <SectionHeader title={t('handover.to')}>
          <TextButton
            icon='user-plus'
            label={t('handover.invite')}
            onPress={() => navigation.navigate('PersonForm', { predecessorId: leaver.id })}
          />
        </SectionHeader>
        <FormField control={control} name='successorId'>
          {input => (
            <PersonField
              {...input}
              label={t('handover.successor')}
              emptyMessage={t('handover.noCandidates')}
              users={candidates}
            />
          )}
        </FormField>
        {successor && successor.territoryId !== leaver.territoryId && !isAboveLeaver && (
          <Banner
            icon='map-pin'
            title={t('handover.moveTitle', { name: successor.name })}
            message={t('handover.moveMessage')}
          />
        )}
        <SectionHeader title={t('handover.effectsTitle')} />
        <Card>
          <EffectRow text={t('handover.effects.customers')} />
          <EffectRow text={t('handover.effects.history')} />
          <EffectRow text={t('handover.effects.plans')} />
          <EffectRow
            text={t(leaver.role === 'manager' ? 'handover.effects.reports' : 'handover.effects.manager')}
          />
        </Card>
      </FormContent>
      <RequestFooter
        form={form}
        label={t('handover.submit')}
        successMessage={t('handover.done', { name: successor?.name })}
        errorFields={{ invalid_successor: 'successorId' }}
        sendRequest={data => sendRequest({ method: 'POST', url: `/users/${leaver.id}/handover`, data })}
      />
    </>
  )
}
