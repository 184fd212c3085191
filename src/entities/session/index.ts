export * from './model/hooks'
export type { Session } from './model/Session'
export { SessionManager } from './model/SessionManager'
