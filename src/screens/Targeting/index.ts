export * from './TargetingScreen'
