export * from './CallScreen'
