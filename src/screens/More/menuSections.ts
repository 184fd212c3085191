import type { ComponentType } from 'react'
import { AdverseEventsRow, UnforwardedEventsRow } from '@/features/adverse-events'
import { AuditLogRow } from '@/features/audit-trail'
import { CatalogRow } from '@/features/catalog-editor'
import { ChemistsRow } from '@/features/chemist-list'
import { GeofencesRow } from '@/features/geofence-list'
import { LocationRemindersRow } from '@/features/geofence-reminders'
import { ChangePasswordRow } from '@/features/password'
import { SampleStockRow } from '@/features/sample-stock'
import { AppearanceRow, StorageRow } from '@/features/settings'
import { TargetingRow } from '@/features/team-overview'
import { TerritoriesRow } from '@/features/territories'
import type { User } from '@/shared/database'
import { CallReportsRow, PlannerRow, ProfileRow, SignOutRow, SyncRow } from './MenuRows'

interface MenuEntry {
  Row: ComponentType
  /** Omitted for a row that every role sees. */
  roles?: User['role'][]
}

/** Each section is one card. */
export const MENU_SECTIONS: Record<'profile' | 'work' | 'settings' | 'account', MenuEntry[]> = {
  profile: [{ Row: ProfileRow }],
  work: [
    { Row: PlannerRow, roles: ['rep', 'manager'] },
    { Row: CallReportsRow, roles: ['rep', 'manager'] },
    { Row: ChemistsRow, roles: ['rep', 'manager'] },
    { Row: SampleStockRow, roles: ['rep', 'manager'] },
    { Row: TargetingRow, roles: ['manager'] },
    { Row: GeofencesRow, roles: ['manager'] },
    { Row: TerritoriesRow, roles: ['admin'] },
    { Row: CatalogRow, roles: ['admin'] },
    { Row: AdverseEventsRow, roles: ['rep', 'manager'] },
    { Row: UnforwardedEventsRow, roles: ['admin'] },
    { Row: AuditLogRow, roles: ['admin'] },
  ],
  settings: [
    { Row: SyncRow },
    { Row: LocationRemindersRow, roles: ['rep', 'manager'] },
    { Row: AppearanceRow },
    { Row: StorageRow },
  ],
  account: [{ Row: ChangePasswordRow }, { Row: SignOutRow }],
}
