export * from './LibraryScreen'
