export * from './RcpaDetailScreen'
