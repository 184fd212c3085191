export * from './ui/CallFilters'
export * from './ui/CallList'
