export * from './TerritoriesScreen'
export * from './TerritoryFormScreen'
