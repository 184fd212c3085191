export * from './ui/GeofenceList'
export * from './ui/GeofencesRow'
