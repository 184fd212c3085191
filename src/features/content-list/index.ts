export * from './ui/ContentList'
