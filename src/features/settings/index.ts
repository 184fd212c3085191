export { restoreAppearance } from './model/appearance'
export * from './ui/AppearanceRow'
export * from './ui/StorageRow'
