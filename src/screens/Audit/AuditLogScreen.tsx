import { AuditLog } from '@/features/audit-trail'
import { Screen } from '@/shared/ui'

export function AuditLogScreen() {
  return (
    <Screen>
      <AuditLog />
    </Screen>
  )
}
