import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { styled } from 'styled-components/native'
import { getErrorMessage } from '@/shared/i18n'
import { useIsLargeText, type Tone } from '@/shared/theme'
import { Button } from '../buttons/Button'
import { IconTile } from '../display/Tiles'
import type { IconName } from '../Icon'
import { Column } from '../layout/Stack'
import { Text } from '../Text'

const Container = styled(Column)`
  flex-grow: 1;
  width: 100%;
  max-width: 360px;
  align-self: center;
`

const Actions = styled(Column)`
  min-width: 220px;
`

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1 } })

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  tone?: Tone
  /** For use inside a card or a sheet. */
  isCompact?: boolean
  /** Buttons for the next step. */
  children?: ReactNode
}

export function EmptyState({ icon, title, message, tone, isCompact, children }: EmptyStateProps) {
  const isLargeText = useIsLargeText()
  const content = (
    <Container
      align='center'
      justify='center'
      gap={isCompact ? 'md' : 'xl'}
      paddingX='lg'
      paddingY={isCompact ? 'md' : 'xl'}
    >
      <IconTile icon={icon} tone={tone} size={isCompact || isLargeText ? 64 : 96} isRound />
      <Column gap='sm'>
        <Text role='heading' variant='heading' align='center'>
          {title}
        </Text>
        {!!message && (
          <Text color='textSecondary' align='center'>
            {message}
          </Text>
        )}
      </Column>
      {!!children && <Actions gap='md'>{children}</Actions>}
    </Container>
  )
  if (isCompact) {
    return content
  }
  // Without a bounce, this view leaves the gesture to an enclosing list.
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps='handled'
      tabIndex={0}
      contentContainerStyle={styles.scrollContent}
    >
      {content}
    </ScrollView>
  )
}

export function NoResultsState({ isCompact, children }: Pick<EmptyStateProps, 'isCompact' | 'children'>) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon='search'
      tone='neutral'
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
      isCompact={isCompact}
    >
      {children}
    </EmptyState>
  )
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon='alert-circle'
      tone='error'
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
    >
      <Button label={t('actions.retry')} icon='refresh-cw' onPress={onRetry} />
    </EmptyState>
  )
}
