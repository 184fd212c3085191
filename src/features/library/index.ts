export { EMPTY_FILTERS, filterCollateral } from './model/filters'
export * from './ui/DownloadAllButton'
export * from './ui/LibraryFilterBar'
export * from './ui/LibraryGrid'
