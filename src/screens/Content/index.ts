export * from './ContentScreen'
