import { useTranslation } from 'react-i18next'
import { formatDateTime, formatNumber } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import { Avatar, Badge, DateTile, IconTile, ListRow, Row, Text, TextButton } from '@/shared/ui'
import type { HolderBalance, Movement, Recipient } from '../api/lotDetail'

export function RecipientRow({ recipient, showsRep }: { recipient: Recipient; showsRep: boolean }) {
  const { t } = useTranslation(['samples', 'calls'])
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={recipient.doctorName}
      subtitle={joinDetails(recipient.clinic || recipient.specialty, showsRep && recipient.repName)}
      leading={<DateTile date={recipient.callDate} />}
      hasChevron
      onPress={() => navigation.navigate('CallDetail', { callId: recipient.callId })}
    >
      <Row gap='xs' wrap>
        <Badge label={t('calls:sampleCount', { count: recipient.qty })} />
        {recipient.isSigned && <Badge icon='check' tone='primary' label={t('signature.signed')} />}
        {recipient.isVoided && <Badge icon='slash' tone='error' label={t('badges.voided')} />}
      </Row>
    </ListRow>
  )
}

export function HolderRow({ holder, onReturn }: { holder: HolderBalance; onReturn: () => void }) {
  const { t } = useTranslation('samples')
  const { name, balance, issuedQty } = holder
  return (
    <ListRow
      title={name}
      subtitle={t('lot.holderBalance', {
        balance: formatNumber(balance),
        issuedQty: formatNumber(issuedQty),
      })}
      leading={<Avatar name={name} tone={balance < 0 ? 'error' : 'primary'} />}
      trailing={
        balance > 0 && (
          <TextButton
            icon='corner-up-left'
            label={t('return.action')}
            accessibilityLabel={t('return.actionFor', { name })}
            onPress={onReturn}
          />
        )
      }
    />
  )
}

export function MovementRow({ movement }: { movement: Movement }) {
  const { t } = useTranslation('samples')
  const { kind, name, authorName, createdAt, qty } = movement
  return (
    <ListRow
      title={t(`lot.movements.${kind}.title`, { name })}
      subtitle={joinDetails(formatDateTime(createdAt), authorName)}
      leading={
        kind === 'issue' ? <IconTile icon='plus' /> : <IconTile icon='corner-up-left' tone='neutral' />
      }
      trailing={
        <Text variant='rowTitle'>{t(`lot.movements.${kind}.quantity`, { qty: formatNumber(qty) })}</Text>
      }
    />
  )
}
