export { useViewEventRecovery } from './model/useViewTracking'
export * from './ui/CollateralPresenter'
