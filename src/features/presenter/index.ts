export { useViewEventRecovery } from './model/useViewTracking'
export { CollateralPresenter } from './ui/CollateralPresenter'
export * from './ui/DraftPresenter'
export * from './ui/StaticSlide'
