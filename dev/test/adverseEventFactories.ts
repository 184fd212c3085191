import { adverseEvents } from '@/shared/database'
import { defineFactory, TERRITORY_ID, UPDATED_AT, USER_ID } from './database'

export const createAdverseEvent = defineFactory(adverseEvents, () => ({
  repId: USER_ID,
  territoryId: TERRITORY_ID,
  reportedAt: UPDATED_AT,
  product: 'Tensora',
}))
