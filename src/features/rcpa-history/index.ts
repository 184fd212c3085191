export * from './ui/ProductShareCard'
export * from './ui/RcpaEntryList'
export * from './ui/RecentRcpaEntries'
