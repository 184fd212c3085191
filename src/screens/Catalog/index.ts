export * from './CatalogEntryScreen'
export * from './CatalogScreen'
