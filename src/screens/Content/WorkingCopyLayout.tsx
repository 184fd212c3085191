import type { ReactNode } from 'react'
import { WorkingCopyQueryView, useWorkingCopy, type WorkingCopy } from '@/entities/working-copy'
import { Header, Screen, Skeleton } from '@/shared/ui'

interface WorkingCopyLayoutProps {
  collateralId: string
  title: string
  children: (item: WorkingCopy, refetchItem: () => Promise<unknown>) => ReactNode
}

/** A screen about one item, with its header and its loading, error and offline states. */
export function WorkingCopyLayout({ collateralId, title, children }: WorkingCopyLayoutProps) {
  const query = useWorkingCopy(collateralId)
  return (
    <Screen>
      <Header title={title} caption={query.data?.title} />
      <WorkingCopyQueryView query={query} skeleton={<Skeleton shape='cards' />}>
        {item => children(item, query.refetch)}
      </WorkingCopyQueryView>
    </Screen>
  )
}
