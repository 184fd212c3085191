export * from './HandoverScreen'
export * from './PeopleScreen'
export * from './PersonFormScreen'
export * from './PersonScreen'
