export * from './ui/AddContentSheet'
export * from './ui/ReplaceFileSheet'
