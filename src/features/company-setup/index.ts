export * from './ui/SetupBanner'
export * from './ui/SetupGuide'
