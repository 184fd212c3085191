export * from './ChemistFormScreen'
