export * from './GeofenceFormScreen'
