export * from './model/useDraftFiles'
export * from './ui/DraftFilesStatus'
