export * from './model/readCallCsvRows'
export * from './ui/CallFilters'
export * from './ui/CallList'
