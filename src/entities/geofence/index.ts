export * from './api/queries'
export * from './model/circle'
export * from './model/hooks'
