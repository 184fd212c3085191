import { reopenRejectedCall } from '@/entities/call'
import type { PushedTypeName } from '@/entities/sync-record'
import type { Database } from '@/shared/database'
import type { useAppNavigation } from '@/shared/navigation'
import type { IconName } from '@/shared/ui'
import { findPlanDay } from '../api/findPlanDay'

interface ItemAppearance {
  icon: IconName
  /** Opens the form in which the user corrects a rejected record. */
  openForm?(id: string, navigation: ReturnType<typeof useAppNavigation>, database: Database): unknown
}

export const ITEM_APPEARANCES: Record<PushedTypeName, ItemAppearance> = {
  adverseEvents: { icon: 'alert-triangle' },
  doctors: {
    icon: 'user',
    openForm: (doctorId, navigation) => navigation.navigate('DoctorForm', { doctorId }),
  },
  chemists: {
    icon: 'shopping-bag',
    openForm: (chemistId, navigation) => navigation.navigate('ChemistForm', { chemistId }),
  },
  callPlans: {
    icon: 'calendar',
    async openForm(planId, navigation, database) {
      navigation.navigate('Planner', await findPlanDay(database.reader, planId))
    },
  },
  geofences: {
    icon: 'map-pin',
    openForm: (geofenceId, navigation) => navigation.navigate('GeofenceForm', { geofenceId }),
  },
  calls: {
    icon: 'clipboard',
    async openForm(callId, navigation, database) {
      await database.runTransaction(executor => reopenRejectedCall(executor, callId))
      navigation.navigate('CallReport')
    },
  },
  rcpaEntries: {
    icon: 'shopping-bag',
    openForm: (entryId, navigation) => navigation.navigate('RcpaEntry', { entryId }),
  },
  viewEvents: { icon: 'book-open' },
  callVoids: { icon: 'slash' },
  stockMovements: { icon: 'package' },
  sampleReviews: { icon: 'flag' },
}
