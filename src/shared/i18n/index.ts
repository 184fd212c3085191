export * from './formatDates'
export * from './formatNumbers'
export * from './getErrorMessage'
export * from './i18n'
