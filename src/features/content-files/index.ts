export * from './model/useDraftFiles'
export * from './ui/DraftFilesBanner'
export * from './ui/DraftFilesState'
