export * from './model/useCatalog'
