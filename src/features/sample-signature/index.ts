export * from './ui/SignatureForm'
