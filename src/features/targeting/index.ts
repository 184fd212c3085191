export * from './model/useTargetingList'
export * from './ui/TargetingButtons'
export * from './ui/TargetingFilters'
export * from './ui/TargetingList'
