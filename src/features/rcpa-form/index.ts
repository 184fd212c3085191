export * from './ui/RcpaForm'
