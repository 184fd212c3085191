export * from './ui/HandoverForm'
export * from './ui/PeopleList'
export * from './ui/PersonDetail'
export * from './ui/PersonForm'
