export * from './api/recordQueries'
export * from './api/unsentRecords'
export * from './model/recordTypes'
