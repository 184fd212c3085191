import { FeedbackField } from './FeedbackField'
import { NextVisitField } from './NextVisitField'
import { ProductsField } from './ProductsField'
import { SamplesField } from './SamplesField'

/** Requires a `FormProvider` whose values include `ReportValues`. */
export function ReportFields({ shownProducts = [] }: { shownProducts?: string[] }) {
  return (
    <>
      <ProductsField shownProducts={shownProducts} />
      <FeedbackField />
      <SamplesField />
      <NextVisitField />
    </>
  )
}
