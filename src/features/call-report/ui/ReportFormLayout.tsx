import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Footer, FormContent } from '@/shared/ui'
import { FeedbackField } from './FeedbackField'
import { NextVisitField } from './NextVisitField'
import { ProductsField } from './ProductsField'
import { SamplesField } from './SamplesField'

interface ReportFormLayoutProps {
  shownProducts?: string[]
  /** Fields that precede those of the report. */
  children?: ReactNode
  onSubmit: () => Promise<void>
}

/** Requires a `FormProvider` whose values include `ReportValues`. */
export function ReportFormLayout({ shownProducts = [], children, onSubmit }: ReportFormLayoutProps) {
  const { t } = useTranslation('calls')
  return (
    <>
      <FormContent>
        {children}
        <ProductsField shownProducts={shownProducts} />
        <FeedbackField />
        <SamplesField />
        <NextVisitField />
      </FormContent>
      <Footer>
        <Button label={t('report.submit')} flex={1} onPress={onSubmit} />
      </Footer>
    </>
  )
}
