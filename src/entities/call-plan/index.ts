export * from './api/listDayPlans'
export * from './api/savePlan'
