export { listTeamMembers } from './api/queries'
export * from './model/hooks'
