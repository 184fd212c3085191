export * from './RcpaHistoryScreen'
