export * from './api/queries'
export * from './api/savePlan'
export * from './model/hooks'
export * from './model/planStatus'
