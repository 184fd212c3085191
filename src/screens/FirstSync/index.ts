export * from './FirstSyncScreen'
