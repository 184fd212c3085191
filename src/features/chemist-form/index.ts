export * from './ui/ChemistActions'
export * from './ui/ChemistForm'
