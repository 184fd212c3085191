export * from './RcpaEntryScreen'
