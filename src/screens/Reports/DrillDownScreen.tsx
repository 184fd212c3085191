import type { ReactNode } from 'react'
import { formatCompactPeriod } from '@/entities/report'
import { useCurrentUser } from '@/entities/session'
import { joinDetails } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'
import { Header, Screen } from '@/shared/ui'

interface DrillDownScreenProps {
  title: string
  scope: ReportScope
  actions?: ReactNode
  /** Rendered in the header, below the title. */
  controls?: ReactNode
  children: ReactNode
}

export function DrillDownScreen({ title, scope, actions, controls, children }: DrillDownScreenProps) {
  const isManager = useCurrentUser().role === 'manager'
  return (
    <Screen>
      <Header
        title={title}
        caption={joinDetails(formatCompactPeriod(scope.range), isManager && scope.personLabel)}
        actions={actions}
      >
        {controls}
      </Header>
      {children}
    </Screen>
  )
}
