export * from './model/territoryTree'
export * from './model/useAdminRequest'
export * from './model/userStatus'
export * from './ui/UserStatusBadge'
