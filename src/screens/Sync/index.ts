export * from './SyncScreen'
