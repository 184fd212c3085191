export * from './ui/CallDetail'
