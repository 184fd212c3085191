export * from './MapScreen'
