export * from './ProfileScreen'
