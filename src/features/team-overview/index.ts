export * from './model/hooks'
export * from './ui/MemberOverview'
export * from './ui/TeamOverview'
