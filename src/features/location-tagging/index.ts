export * from './ui/LocationRow'
