export * from './ui/ContentOverview'
