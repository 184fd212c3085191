export * from './MoreScreen'
