export * from './PeopleScreen'
