export * from './ImportScreen'
