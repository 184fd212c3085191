export * from './GeofencesScreen'
