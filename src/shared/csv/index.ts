export * from './ExportButton'
export * from './shareCsv'
