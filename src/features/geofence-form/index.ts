export * from './model/useGeofenceEditor'
export * from './ui/DeleteGeofenceButton'
export * from './ui/GeofenceForm'
