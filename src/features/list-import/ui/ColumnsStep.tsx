import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatNumber, i18n } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import {
  Badge,
  Banner,
  Button,
  CardList,
  Column,
  Footer,
  ListRow,
  MenuRow,
  OptionSheet,
  RowGroup,
  SelectField,
  Text,
  toOptions,
  useItemSheet,
  type Option,
} from '@/shared/ui'
import { assignField } from '../model/assignField'
import type { ColumnField, ImportColumn } from '../model/types'
import type { ImportDraft, ImportFlow } from '../model/useImportFlow'
import { RequestBanner } from './RequestBanner'

const UNMAPPED = 'unmapped'

interface ColumnsStepProps {
  flow: ImportFlow
  draft: ImportDraft
}

const getColumnTitle = ({ header, letter }: ImportColumn) =>
  header || i18n.t('imports:columns.unnamed', { letter })

function ColumnRow({ column, onPress }: { column: ImportColumn; onPress: () => void }) {
  const { t } = useTranslation('imports')
  const { field, recognizedField, example } = column
  return (
    <ListRow
      title={getColumnTitle(column)}
      subtitle={example || t('columns.noValues')}
      trailing={
        field ? (
          <Badge label={t(`fields.${field}`)} icon='check' tone='primary' />
        ) : (
          <Badge label={t('columns.unmapped')} />
        )
      }
      hasChevron
      onPress={onPress}
    >
      {!field && !!recognizedField && (
        <Text variant='caption' color='warning'>
          {t('columns.alternative', { field: t(`fields.${recognizedField}`) })}
        </Text>
      )}
    </ListRow>
  )
}

function FileSummary({ flow, draft: { request, preview } }: ColumnsStepProps) {
  const { t } = useTranslation('imports')
  const count = preview.rows.length
  return (
    <Column gap='md'>
      <RowGroup>
        <MenuRow
          icon='file-text'
          title={request.file.name}
          subtitle={joinDetails(
            t('columns.rowCount', { count, value: formatNumber(count) }),
            t('columns.headerRow', { rowNumber: preview.headerRowNumber }),
          )}
        />
      </RowGroup>
      {preview.sheetNames.length > 1 && (
        <SelectField
          label={t('columns.sheet', { sheetCount: preview.sheetNames.length })}
          options={toOptions(preview.sheetNames)}
          value={preview.sheetName}
          onChange={sheetName => flow.previewColumns({ ...request, sheetName, columns: undefined })}
        />
      )}
      <Text color='textSecondary'>{t('columns.hint')}</Text>
    </Column>
  )
}

export function ColumnsStep({ flow, draft }: ColumnsStepProps) {
  const { t } = useTranslation('imports')
  const { preview } = draft
  const sheet = useItemSheet<ImportColumn>()
  // A new preview discards the edit.
  const [edit, setEdit] = useState({ preview, columns: preview.columns })
  const columns = edit.preview === preview ? edit.columns : preview.columns
  const missingFields = columns === preview.columns ? preview.missingFields : []
  const selectedColumn = sheet.item

  const options: Option<ColumnField | typeof UNMAPPED>[] = [
    { value: UNMAPPED, label: t('columns.skip') },
    ...preview.fields.map(field => {
      const source = columns.find(column => column.field === field && column.index !== selectedColumn?.index)
      const description = source && t('columns.currentSource', { column: getColumnTitle(source) })
      return { value: field, label: t(`fields.${field}`), description }
    }),
  ]

  return (
    <>
      <CardList
        items={columns}
        getKey={column => column.letter}
        renderRow={column => <ColumnRow column={column} onPress={() => sheet.open(column)} />}
        header={<FileSummary flow={flow} draft={draft} />}
      />
      <RequestBanner
        flow={flow}
        errorTitle={t('file.failed', { name: draft.request.file.name })}
        notice={
          missingFields.length > 0 && (
            <Banner
              icon='alert-triangle'
              title={t('columns.missingTitle', {
                fields: missingFields.map(field => t(`fields.${field}`)).join(', '),
              })}
              message={t('columns.missingMessage')}
            />
          )
        }
      />
      <Footer>
        <Button
          label={t('columns.continue')}
          flex={1}
          isDisabled={flow.isOffline || missingFields.length > 0}
          isLoading={flow.isPending}
          onPress={() => flow.reviewRows(draft, columns)}
        />
      </Footer>
      {selectedColumn && (
        <OptionSheet
          {...sheet.props}
          title={t('columns.sheetTitle', { column: getColumnTitle(selectedColumn) })}
          options={options}
          value={selectedColumn.field ?? UNMAPPED}
          onChange={value =>
            setEdit({
              preview,
              columns: assignField(columns, selectedColumn.index, value === UNMAPPED ? null : value),
            })
          }
        />
      )}
    </>
  )
}
