export * from './ChemistsScreen'
