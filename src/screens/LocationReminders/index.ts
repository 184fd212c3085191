export * from './LocationRemindersScreen'
