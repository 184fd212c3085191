export * from './ui/TerritoriesRow'
export * from './ui/TerritoryForm'
export * from './ui/TerritoryTree'
