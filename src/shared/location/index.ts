export * from './LocationUnavailableState'
export * from './requestFreshPosition'
export * from './useCurrentPosition'
export * from './usePermission'
