import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '@/shared/theme'
import { Banner, ReadableColumn } from '@/shared/ui'
import { formatImportError } from '../model/messages'
import type { ImportFlow } from '../model/useImportFlow'

interface RequestBannerProps {
  flow: ImportFlow
  errorTitle: string
  /** Displayed while the device is online and no request has failed. */
  notice?: ReactNode
}

/** Belongs directly above the footer, where it is visible at any scroll offset. */
export function RequestBanner({ flow, errorTitle, notice }: RequestBannerProps) {
  const { t } = useTranslation('imports')
  let banner = notice
  if (flow.isOffline) {
    banner = <Banner icon='wifi-off' title={t('offline.title')} message={t('offline.message')} />
  } else if (flow.error) {
    banner = (
      <Banner icon='alert-circle' tone='error' title={errorTitle} message={formatImportError(flow.error)} />
    )
  }
  return (
    !!banner && (
      <ReadableColumn accessible role='alert' aria-live='polite' paddingX='lg' paddingY='sm'>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{banner}</MaxFontScaleContext>
      </ReadableColumn>
    )
  )
}
