export * from './ui/DayOverview'
