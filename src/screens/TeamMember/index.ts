export * from './TeamMemberScreen'
