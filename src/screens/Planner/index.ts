export * from './PlannerScreen'
