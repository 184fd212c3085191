export * from './api/savePlan'
