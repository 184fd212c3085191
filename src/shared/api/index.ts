export * from './ApiContext'
export { ApiError } from './ApiError'
export * from './createApiClient'
export type * from './schemas'
