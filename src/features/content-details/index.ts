export * from './ui/DetailsForm'
