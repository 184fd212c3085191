import type { ComponentProps } from 'react'
import { Column, EmptyState, ScrollContent } from '@/shared/ui'

/** An empty state that scrolls at large font sizes and supports pull to refresh. */
export function ReportEmptyState(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollContent>
      <Column paddingY='xxl'>
        <EmptyState {...props} />
      </Column>
    </ScrollContent>
  )
}
