export * from './CallListScreen'
