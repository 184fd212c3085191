import type { ReportedCall } from '../model/reportSchema'
import { FeedbackField } from './FeedbackField'
import { NextVisitField } from './NextVisitField'
import { ProductsField } from './ProductsField'
import { SamplesField } from './SamplesField'

/** Requires a `FormProvider` whose values include `ReportValues`. */
export function ReportFields({ call, shownProducts = [] }: { call: ReportedCall; shownProducts?: string[] }) {
  return (
    <>
      <ProductsField shownProducts={shownProducts} />
      <FeedbackField />
      <SamplesField call={call} />
      <NextVisitField />
    </>
  )
}
