import moment from 'moment'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/shared/api'
import { ExportButton } from '@/shared/csv'
import { addDays, SEARCH_DELAY_MS, useDebouncedValue, useToday } from '@/shared/lib'
import { ChipScroller, EmptyState, Header, NoResultsState, SearchField, SelectChip } from '@/shared/ui'
import { MAX_NAME_LENGTH } from '@/shared/validation'
import { fetchAuditLog, useAuditLog, type AuditLogFilter } from '../api/auditEvents'
import { buildAuditCsv } from '../model/buildAuditCsv'
import { AuditEventList } from './AuditEventList'

const RECORD_TYPES = [
  'user',
  'territory',
  'catalogEntry',
  'collateral',
  'collateralDraft',
  'stockMovement',
] as const
const PERIOD_DAY_COUNTS = { today: 1, week: 7, month: 30, quarter: 90, year: 365 }

type Period = keyof typeof PERIOD_DAY_COUNTS

interface FilterChipProps<Value extends string> {
  label: string
  values: readonly Value[]
  getOptionLabel: (option: Value | 'all') => string
  value: Value | undefined
  onChange: (value: Value | undefined) => void
}

function FilterChip<Value extends string>({
  label,
  values,
  getOptionLabel,
  value,
  onChange,
}: FilterChipProps<Value>) {
  return (
    <SelectChip
      label={label}
      options={['all' as const, ...values].map(option => ({ value: option, label: getOptionLabel(option) }))}
      value={value ?? null}
      onChange={(option: Value | 'all') => onChange(values.find(item => item === option))}
    />
  )
}

export function AuditLog() {
  const { t } = useTranslation('audit', { keyPrefix: 'log' })
  const { http } = useApi()
  const today = useToday()
  const [searchText, setSearchText] = useState('')
  const [recordType, setRecordType] = useState<(typeof RECORD_TYPES)[number]>()
  const [period, setPeriod] = useState<Period>()
  const debouncedText = useDebouncedValue(searchText, SEARCH_DELAY_MS)
  const filter: AuditLogFilter = {
    recordType,
    since: period && moment(addDays(today, 1 - PERIOD_DAY_COUNTS[period])).toISOString(),
    search: debouncedText.trim().slice(0, MAX_NAME_LENGTH) || undefined,
  }
  const query = useAuditLog(filter)

  return (
    <>
      <Header
        title={t('title')}
        actions={
          !!query.data?.totalCount && (
            <ExportButton
              baseName={`audit-trail-${today}`}
              readRows={async () => buildAuditCsv(await fetchAuditLog(http, filter))}
            />
          )
        }
      >
        <SearchField placeholder={t('search')} value={searchText} onChange={setSearchText} />
        <ChipScroller>
          <FilterChip
            label={t('area')}
            values={RECORD_TYPES}
            getOptionLabel={option => t(`areas.${option}`)}
            value={recordType}
            onChange={setRecordType}
          />
          <FilterChip
            label={t('period')}
            values={Object.keys(PERIOD_DAY_COUNTS) as Period[]}
            getOptionLabel={option => t(`periods.${option}`)}
            value={period}
            onChange={setPeriod}
          />
        </ChipScroller>
      </Header>
      <AuditEventList
        query={query}
        emptyState={
          Object.values(filter).some(Boolean) ? (
            <NoResultsState />
          ) : (
            <EmptyState icon='clock' title={t('emptyTitle')} message={t('emptyMessage')} />
          )
        }
      />
    </>
  )
}
