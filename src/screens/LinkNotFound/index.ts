export * from './LinkNotFoundScreen'
