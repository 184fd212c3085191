export * from './PresenterScreen'
