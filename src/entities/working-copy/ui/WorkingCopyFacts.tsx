import { useTranslation } from 'react-i18next'
import { formatTimer } from '@/shared/i18n'
import { joinDetails } from '@/shared/lib'
import { Text } from '@/shared/ui'
import type { WorkingCopySummary } from '../model/workingCopy'

/** "Presentation · 8 slides · priority 9". */
export function WorkingCopyFacts({ item }: { item: WorkingCopySummary }) {
  const { t } = useTranslation(['contentAdmin', 'library'])
  const { type, format, slideCount, durationSeconds, priority, status } = item
  return (
    <Text variant='caption' color='textSecondary'>
      {joinDetails(
        t(`library:types.${type}`),
        format === 'package' && t('summary.slides', { count: slideCount }),
        format === 'pdf' && t('summary.pages', { count: slideCount }),
        durationSeconds !== null && formatTimer(durationSeconds),
        priority > 0 && status !== 'archived' && t('summary.priority', { priority }),
      )}
    </Text>
  )
}
