import { useTranslation } from 'react-i18next'
import { useChemist } from '@/entities/chemist'
import { useDoctor } from '@/entities/doctor'
import {
  BrandLabel,
  computeOwnShare,
  formatUnitTotals,
  groupLinesByProduct,
  ShareBar,
  sumUnits,
  type LineGroup,
  type RcpaEntryWithLines,
} from '@/entities/rcpa'
import { useCurrentUser } from '@/entities/session'
import { useUsers } from '@/entities/user'
import { formatDay, formatNumber } from '@/shared/i18n'
import { useAppNavigation } from '@/shared/navigation'
import {
  Card,
  Column,
  IconTile,
  MenuRow,
  ProgressRing,
  Row,
  RowGroup,
  ScrollContent,
  SectionHeader,
  Text,
} from '@/shared/ui'

function LineGroupCard({ product, lines }: LineGroup) {
  const { t } = useTranslation('rcpa')
  return (
    <RowGroup>
      <Column padding='lg'>
        <ShareBar
          label={product ? t('groupTitle', { product }) : t('otherBrands')}
          totals={sumUnits(lines)}
        />
      </Column>
      {lines.map(({ brand, isOwn, units }, index) => (
        <Row key={index} accessible gap='md' paddingX='lg' paddingY='md'>
          <Column flex={1}>
            <BrandLabel brand={brand} isOwn={isOwn} />
          </Column>
          <Text variant='label' color={units === 0 ? 'textSecondary' : 'text'}>
            {t('detail.unitCount', { count: units, value: formatNumber(units) })}
          </Text>
        </Row>
      ))}
    </RowGroup>
  )
}

export function RcpaEntryDetail({ entry }: { entry: RcpaEntryWithLines }) {
  const { t } = useTranslation('rcpa')
  const navigation = useAppNavigation()
  const { chemistId, doctorId, repId } = entry
  const isAuthor = useCurrentUser().id === repId
  const author = useUsers().data?.find(user => user.id === repId)
  const { data: chemist } = useChemist(chemistId)
  const { data: doctor } = useDoctor(doctorId)
  const totals = sumUnits(entry.lines)
  const share = computeOwnShare(totals)
  return (
    <ScrollContent>
      <Card>
        <Row gap='lg'>
          {share === null ? (
            <IconTile icon='pie-chart' tone='neutral' size={76} isRound />
          ) : (
            <ProgressRing fraction={share} />
          )}
          <Column flex={1} gap='xxs'>
            <Text variant='rowTitle'>{t('share.title')}</Text>
            <Text color='textSecondary'>{share === null ? t('share.noData') : formatUnitTotals(totals)}</Text>
          </Column>
        </Row>
      </Card>
      <RowGroup>
        <MenuRow
          icon='shopping-bag'
          title={entry.chemistName}
          subtitle={chemist?.address || t('fields.chemist')}
          onPress={chemist ? () => navigation.navigate('ChemistDetail', { chemistId }) : undefined}
        />
        <MenuRow
          icon='user'
          title={entry.doctorName}
          subtitle={doctor?.specialty ?? t('fields.doctor')}
          onPress={doctor ? () => navigation.navigate('DoctorDetail', { doctorId }) : undefined}
        />
        <MenuRow
          icon='calendar'
          title={formatDay(entry.date)}
          subtitle={author && t('detail.author', { name: author.name })}
        />
      </RowGroup>
      <SectionHeader title={t('fields.units')} />
      {groupLinesByProduct(entry.lines).map(group => (
        <LineGroupCard key={group.product} {...group} />
      ))}
      {!isAuthor && (
        <Text variant='caption' color='textSecondary' align='center'>
          {t('detail.readOnly')}
        </Text>
      )}
    </ScrollContent>
  )
}
