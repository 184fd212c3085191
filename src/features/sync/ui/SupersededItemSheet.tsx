import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'
import { useDatabaseMutation, useDatabaseQuery } from '@/shared/database'
import { radius, useIsLargeText, type Tone } from '@/shared/theme'
import { Button, Column, Row, Sheet, showToast, Text, type SheetVisibility } from '@/shared/ui'
import { findNames } from '../api/findNames'
import { dismissSupersededItem, reapplySupersededItem } from '../api/resolveItems'
import type { SupersededItem } from '../api/syncItems'
import { compareValues } from './compareValues'
import { getItemTitle } from './texts'

const Panel = styled(Column)<{ $tone: Tone }>`
  border-radius: ${radius.control}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`

function ValuePanel({
  caption,
  text,
  tone,
  flex,
}: {
  caption: string
  text: string
  tone: Tone
  flex?: number
}) {
  return (
    <Panel accessible flex={flex} gap='xxs' padding='md' $tone={tone}>
      <Text variant='captionMedium' color={tone}>
        {caption}
      </Text>
      <Text variant='rowTitle'>{text}</Text>
    </Panel>
  )
}

export function SupersededItemSheet({ item, ...visibility }: SheetVisibility & { item: SupersededItem }) {
  const { t } = useTranslation('sync', { keyPrefix: 'superseded' })
  const isLargeText = useIsLargeText()
  const Pair = isLargeText ? Column : Row
  const flex = isLargeText ? undefined : 1
  const { localValues, currentRecord } = item
  const ids = Object.keys(localValues)
    .filter(field => field.endsWith('Id'))
    .flatMap(field => [String(localValues[field]), String(currentRecord[field])])
  const { data: namesById = {} } = useDatabaseQuery(['sync', 'names', ids], executor =>
    findNames(executor, ids),
  )
  const dismissal = useDatabaseMutation(dismissSupersededItem, { onSuccess: visibility.onClose })
  const reapplication = useDatabaseMutation(reapplySupersededItem, {
    onSuccess() {
      visibility.onClose()
      showToast(t('reapplied'))
    },
  })
  // The server keeps a done plan whatever the time of an edit.
  const isFinal = item.typeName === 'callPlans' && currentRecord.status === 'done'

  return (
    <Sheet {...visibility} title={getItemTitle(item)}>
      <Text color='textSecondary'>{t(isFinal ? 'finalMessage' : 'message')}</Text>
      {compareValues(item, namesById).map(({ label, localText, currentText }) => (
        <Column key={label} gap='sm'>
          <Text variant='label'>{label}</Text>
          <Pair gap='sm' align='stretch'>
            <ValuePanel caption={t('localValue')} text={localText} tone='neutral' flex={flex} />
            <ValuePanel caption={t('currentValue')} text={currentText} tone='primary' flex={flex} />
          </Pair>
        </Column>
      ))}
      <Pair gap='sm' align='stretch' paddingY='xs'>
        {!isFinal && (
          <Button
            label={t('reapply')}
            variant='secondary'
            flex={flex}
            isLoading={reapplication.isPending}
            onPress={() => reapplication.mutate(item)}
          />
        )}
        <Button
          label={t('dismiss')}
          flex={flex}
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate(item)}
        />
      </Pair>
    </Sheet>
  )
}
