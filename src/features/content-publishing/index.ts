export * from './ui/ContentMenu'
export * from './ui/PublishFooter'
export * from './ui/VersionList'
