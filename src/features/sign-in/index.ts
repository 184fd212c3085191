export * from './ui/SignInForm'
