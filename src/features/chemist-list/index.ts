export * from './ui/ChemistList'
export * from './ui/ChemistsRow'
