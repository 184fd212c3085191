export * from './CallReportScreen'
