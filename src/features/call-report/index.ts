export * from './ui/CallSubmittedSheet'
