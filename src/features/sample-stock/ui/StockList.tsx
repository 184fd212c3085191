import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatExpiry, formatLot, getLotStatus, LotBadge } from '@/entities/sample'
import { useCurrentUser } from '@/entities/session'
import { formatNumber } from '@/shared/i18n'
import { filterBySearchText, groupBy, joinDetails, sumBy, useToday } from '@/shared/lib'
import { useAppNavigation } from '@/shared/navigation'
import {
  Card,
  CardList,
  Column,
  EmptyState,
  FigureRow,
  IconTile,
  ListRow,
  NoResultsState,
  Row,
  Text,
  TrailingGroup,
} from '@/shared/ui'
import { getLotId, type StockLot } from '../api/stockLots'

const STATUS_TONES = {
  available: 'primary',
  expiring: 'warning',
  expired: 'error',
  negative: 'error',
  empty: 'neutral',
} as const

function StockSummary({ lots, today }: { lots: StockLot[]; today: string }) {
  const { t } = useTranslation('samples')
  const lotsByStatus = groupBy(lots, lot => getLotStatus(lot, today))
  const sumUnits = (status: keyof typeof STATUS_TONES) =>
    sumBy(lotsByStatus.get(status) ?? [], lot => lot.balance)
  return (
    <Card>
      <FigureRow
        figures={[
          { value: formatNumber(sumUnits('available') + sumUnits('expiring')), label: t('stock.available') },
          { value: formatNumber(sumUnits('expiring')), label: t('stock.expiring') },
          { value: formatNumber(sumUnits('expired')), label: t('stock.expired') },
        ]}
      />
    </Card>
  )
}

function LotRow({ lot, today }: { lot: StockLot; today: string }) {
  const { t } = useTranslation('samples')
  const navigation = useAppNavigation()
  const { product, lotNumber, expiryDate, balance } = lot
  return (
    <ListRow
      title={product}
      subtitle={joinDetails(
        formatLot(lotNumber),
        expiryDate ? formatExpiry(expiryDate) : t('stock.otherHolder'),
      )}
      leading={<IconTile icon='package' tone={STATUS_TONES[getLotStatus(lot, today)]} />}
      trailing={
        <TrailingGroup>
          <Text variant='heading' color={balance === 0 ? 'textSecondary' : 'text'}>
            {formatNumber(balance)}
          </Text>
          <Text variant='caption' color='textSecondary'>
            {t('lot.balance')}
          </Text>
        </TrailingGroup>
      }
      onPress={() => navigation.navigate('SampleLot', { product, lotNumber })}
    >
      <Row>
        <LotBadge lot={lot} date={today} />
      </Row>
    </ListRow>
  )
}

interface StockListProps {
  lots: StockLot[]
  searchText: string
  /** Displayed above the summary. */
  notices: ReactNode
  /** The button of the empty state. */
  emptyAction: ReactNode
}

export function StockList({ lots, searchText, notices, emptyAction }: StockListProps) {
  const { t } = useTranslation('samples')
  const today = useToday()
  const isManager = useCurrentUser().role === 'manager'
  const noStockState = (
    <EmptyState
      icon='package'
      title={t('stock.emptyTitle')}
      message={t(isManager ? 'stock.emptyManagerMessage' : 'stock.emptyRepMessage')}
    >
      {emptyAction}
    </EmptyState>
  )
  const header = (
    <Column gap='md'>
      {notices}
      {lots.length > 0 && <StockSummary lots={lots} today={today} />}
    </Column>
  )
  return (
    <CardList
      items={filterBySearchText(lots, searchText, lot => joinDetails(lot.product, formatLot(lot.lotNumber)))}
      getKey={getLotId}
      renderRow={lot => <LotRow lot={lot} today={today} />}
      header={searchText === '' ? header : undefined}
      emptyState={lots.length === 0 ? noStockState : <NoResultsState />}
      hasFloatingButton={isManager}
    />
  )
}
