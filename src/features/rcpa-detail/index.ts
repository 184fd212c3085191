export * from './ui/RcpaEntryActions'
export * from './ui/RcpaEntryDetail'
