import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/shared/ui'

/** Replaces slides that no longer exist, because another admin replaced the item's file. */
export function MissingSlidesState() {
  const { t } = useTranslation('contentAdmin')
  return (
    <EmptyState
      icon='layout'
      tone='neutral'
      title={t('slides.missingTitle')}
      message={t('slides.missingMessage')}
    />
  )
}
