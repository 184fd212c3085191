import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/entities/session'
import type { User } from '@/shared/database'
import type { DateRange } from '@/shared/lib'
import type { ReportScope } from '@/shared/navigation'

/** A representative's scope is their own records. A manager's is `repId`, or without it the whole team. */
export function useReportScope(range: DateRange, repId: string | undefined, members: User[]): ReportScope {
  const { t } = useTranslation('reports')
  const user = useCurrentUser()
  const team = [user, ...members]
  const person = user.role === 'manager' ? team.find(({ id }) => id === repId) : user
  return person
    ? { range, repIds: [person.id], personLabel: person.name }
    : { range, repIds: team.map(({ id }) => id), personLabel: t('wholeTeam') }
}
