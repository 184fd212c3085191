export * from './model/hooks'
export * from './ui/CallReportForm'
export * from './ui/CallSubmittedSheet'
export * from './ui/LateCallForm'
