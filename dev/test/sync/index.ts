export * from './edits'
export * from './faults'
export * from './setUpServer'
export * from './TestDevice'
