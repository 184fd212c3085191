export * from './CallDetailScreen'
