export * from './ui/FormBuilder'
