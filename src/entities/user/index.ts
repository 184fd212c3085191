export { listTeamMembers } from './api/queries'
export * from './model/hooks'
export * from './ui/PersonChip'
