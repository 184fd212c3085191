export * from './model/useCatalog'
export * from './ui/CatalogField'
