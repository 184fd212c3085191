import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { shareCsv } from '@/shared/csv'
import { useDeviceServices } from '@/shared/services'
import { radius } from '@/shared/theme'
import { Card, Column, Divider, Icon, MenuRow, Row, RowGroup, Text } from '@/shared/ui'
import type { ColumnField, ImportKind } from '../model/types'

const TEMPLATE_FIELDS: Record<ImportKind, ColumnField[]> = {
  doctors: [
    'name',
    'specialty',
    'class',
    'clinic',
    'address',
    'phone',
    'registryId',
    'interests',
    'lat',
    'lng',
  ],
  chemists: ['name', 'address', 'phone', 'lat', 'lng'],
}
const EXAMPLE_COLUMN_WEIGHTS = [5, 5, 3]

const TableFrame = styled.View`
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radius.control}px;
  overflow: hidden;
`

const HeaderBackground = styled.View`
  background-color: ${({ theme }) => theme.colors.primaryTint};
`

function ExampleRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }) {
  return (
    <Row accessible gap='sm' paddingX='md' paddingY='sm'>
      {cells.map((cell, index) => (
        <Text
          key={cell}
          flex={EXAMPLE_COLUMN_WEIGHTS[index]}
          variant={isHeader ? 'label' : 'body'}
          color={isHeader ? 'primary' : 'text'}
          maxFontSizeMultiplier={1.1}
        >
          {cell}
        </Text>
      ))}
    </Row>
  )
}

export function FileGuide({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation('imports')
  const { sharing } = useDeviceServices()
  const headers = TEMPLATE_FIELDS[kind].map(field => t(`fields.${field}`))
  const firstExample = t(`${kind}.firstExample`, { returnObjects: true })
  const hints = [
    t(`${kind}.requiredColumns`),
    t(`${kind}.optionalColumns`),
    t('file.headerHint'),
    t('file.limits'),
  ]
  return (
    <>
      <Card>
        <Text role='heading' variant='section'>
          {t('file.guideTitle')}
        </Text>
        <TableFrame>
          <HeaderBackground>
            <ExampleRow cells={headers.slice(0, firstExample.length)} isHeader />
          </HeaderBackground>
          <ExampleRow cells={firstExample} />
          <Divider />
          <ExampleRow cells={t(`${kind}.secondExample`, { returnObjects: true })} />
        </TableFrame>
        <Column gap='sm'>
          {hints.map(hint => (
            <Row key={hint} gap='sm' align='flex-start'>
              <Icon name='check' size={18} color='primary' />
              <Text color='textSecondary'>{hint}</Text>
            </Row>
          ))}
        </Column>
      </Card>
      <RowGroup>
        <MenuRow
          icon='download'
          title={t('file.template')}
          subtitle={t('file.templateHint')}
          onPress={() => shareCsv(sharing, t(`${kind}.templateName`), [headers])}
        />
      </RowGroup>
    </>
  )
}
