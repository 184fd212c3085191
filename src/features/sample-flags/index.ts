export * from './ui/CallFlags'
export * from './ui/FlaggedCallList'
export * from './ui/FlagLinks'
