export * from './ChemistDetailScreen'
