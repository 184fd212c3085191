export * from './api/useCatalogEntries'
export * from './ui/CatalogEntryForm'
export * from './ui/CatalogList'
export * from './ui/CatalogRow'
